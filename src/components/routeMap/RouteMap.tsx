import { fromByteArray } from "base64-js";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { useAdapters } from "../../platform/AdaptersContext";
import type { WebViewHandle } from "../../platform/webView";
import { useThemeScheme } from "../../theme/useThemeColors";
import { getMapColors } from "./mapColors";
import type { HostMessage, MapScene, PageMessage } from "./mapMessages";
import { MAP_PAGE_HTML } from "./mapPage.generated";

interface RouteMapProps extends Pick<MapScene, "routes" | "selectedIndex" | "start" | "end"> {
  tone: "accent" | "personal";
  height: number;
  accessibilityLabel: string;
  onSelectRoute?: (routeIndex: number) => void;
}

/** Draws route alternatives over the bundled basemap. The page makes no network request. */
export function RouteMap({
  tone,
  height,
  accessibilityLabel,
  onSelectRoute,
  ...content
}: RouteMapProps) {
  const { WebView, mapTiles } = useAdapters();
  const webView = useRef<WebViewHandle>(null);
  // Above 1 after iOS has terminated and reloaded the web content process.
  const [pageLoadCount, setPageLoadCount] = useState(0);
  const colors = getMapColors(useThemeScheme(), tone);
  const sceneMessage = serializeMessage({
    type: "scene",
    scene: { ...content, colors },
  });

  useEffect(() => {
    if (pageLoadCount > 0) webView.current?.postMessage(sceneMessage);
  }, [pageLoadCount, sceneMessage]);

  async function sendTileBytes(requestId: number, offset: number, length: number) {
    // Without the archive, the page still draws the routes over the outline.
    const base64 = await mapTiles.readBytes(offset, length).then(fromByteArray, () => null);
    webView.current?.postMessage(serializeMessage({ type: "bytes", requestId, base64 }));
  }

  function handleMessage(data: string) {
    const message = JSON.parse(data) as PageMessage;
    if (message.type === "ready") setPageLoadCount((count) => count + 1);
    else if (message.type === "select") onSelectRoute?.(message.routeIndex);
    else void sendTileBytes(message.requestId, message.offset, message.length);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="overflow-hidden rounded-sheet border border-line bg-card"
      style={{ height }}
    >
      <WebView ref={webView} html={MAP_PAGE_HTML} title="Route map" onMessage={handleMessage} />
    </View>
  );
}

function serializeMessage(message: HostMessage): string {
  return JSON.stringify(message);
}
