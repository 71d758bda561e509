import type { Ref } from "react";

export interface WebViewHandle {
  /** Dispatches a `message` event with `data` on the page's `window`. */
  postMessage(data: string): void;
}

/** A view that fills its parent with one self-contained page and never navigates. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  html: string;
  title: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
}
