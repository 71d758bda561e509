import { useEffect, useImperativeHandle, useRef } from "react";

import type { WebViewProps } from "../../src/platform/webView";

const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }</script>";

export function BrowserWebView({ ref, html, title, onMessage }: WebViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (data) => frame.current?.contentWindow?.postMessage(data, "*"),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frame.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={title}
      tabIndex={-1}
      srcDoc={html.replace("</head>", `${BRIDGE_SCRIPT}</head>`)}
      style={{ width: "100%", height: "100%", border: 0 }}
    />
  );
}
