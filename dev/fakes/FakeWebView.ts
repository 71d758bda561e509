import { createElement, useImperativeHandle, useState } from "react";

import type { WebViewProps } from "../../src/platform/webView";

/**
 * A host element for tests. `fireEvent(screen.getByTestId("web-view"), "message", data)` posts from
 * the page, and the element's `receivedMessages` prop lists what the app posted to it.
 */
export function FakeWebView({ ref, onMessage }: WebViewProps) {
  const [receivedMessages] = useState<string[]>([]);
  useImperativeHandle(ref, () => ({ postMessage: (data) => receivedMessages.push(data) }));
  return createElement("WebView", { testID: "web-view", onMessage, receivedMessages });
}
