import { toByteArray } from "base64-js";
import type { Source } from "pmtiles";

import type { HostMessage, MapScene, PageMessage } from "../mapMessages";

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

const pendingReads = new Map<number, (base64: string | null) => void>();
let lastRequestId = 0;

export function postToHost(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function connectToHost(onScene: (scene: MapScene) => void): void {
  window.addEventListener("message", (event: MessageEvent<string>) => {
    const message = JSON.parse(event.data) as HostMessage;
    if (message.type === "scene") return onScene(message.scene);
    pendingReads.get(message.requestId)?.(message.base64);
    pendingReads.delete(message.requestId);
  });
  postToHost({ type: "ready" });
}

/** Reads byte ranges of the tile archive through the app, so only visible tiles enter the page. */
export const hostTileSource: Source = {
  getKey: () => "host",
  async getBytes(offset, length) {
    const requestId = ++lastRequestId;
    const base64 = await new Promise<string | null>((resolve) => {
      pendingReads.set(requestId, resolve);
      postToHost({ type: "read", requestId, offset, length });
    });
    if (base64 === null) throw new Error(`could not read ${length} bytes at offset ${offset}`);
    return { data: toByteArray(base64).buffer as ArrayBuffer };
  },
};
