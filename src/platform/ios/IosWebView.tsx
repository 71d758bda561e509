import { useImperativeHandle, useRef, useState } from "react";
import { WebView } from "react-native-webview";

import type { WebViewProps } from "../webView";

export function IosWebView({ ref, html, title, onMessage }: WebViewProps) {
  const webView = useRef<WebView>(null);
  // `reload()` would load about:blank instead of `html`, so a terminated page is remounted.
  const [terminationCount, setTerminationCount] = useState(0);
  useImperativeHandle(ref, () => ({ postMessage: (data) => webView.current?.postMessage(data) }));

  return (
    <WebView
      key={terminationCount}
      ref={webView}
      source={{ html }}
      accessibilityLabel={title}
      // The library opens any origin outside this list in Safari, so the next line filters instead.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => setTerminationCount((count) => count + 1)}
      scrollEnabled={false}
      bounces={false}
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      automaticallyAdjustContentInsets={false}
      style={{ backgroundColor: "transparent" }}
    />
  );
}
