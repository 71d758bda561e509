import type { Browser } from "playwright-core";

import type { HostMessage, MapScene, PageMessage } from "../../src/components/routeMap/mapMessages";
import { MAP_PAGE_HTML } from "../../src/components/routeMap/mapPage.generated";

interface MapPageOptions {
  scene: MapScene;
  archive: Buffer | null;
  width?: number;
}

/** Opens the map page alone, in place of RouteMap, and records what the page does. */
export async function openMapPage(
  browser: Browser,
  { scene, archive, width = 358 }: MapPageOptions,
) {
  const page = await browser.newPage({
    viewport: { width, height: 240 },
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
  });
  const messages: PageMessage[] = [];
  const requestUrls: string[] = [];
  const errors: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  page.on("pageerror", (error) => errors.push(error.message));
  // A request that the content security policy blocks is reported only on the console.
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));

  async function postMessage(message: HostMessage) {
    await page.evaluate((data) => window.postMessage(data, "*"), JSON.stringify(message));
  }

  await page.exposeFunction("postToTest", async (data: string) => {
    const message = JSON.parse(data) as PageMessage;
    messages.push(message);
    if (message.type === "ready") await postMessage({ type: "scene", scene });
    if (message.type !== "read") return;
    const { requestId, offset, length } = message;
    const base64 = archive?.toString("base64", offset, offset + length) ?? null;
    await postMessage({ type: "bytes", requestId, base64 });
  });
  await page.evaluate("window.ReactNativeWebView = { postMessage: (data) => postToTest(data) }");
  await page.setContent(MAP_PAGE_HTML);
  await page.waitForSelector(".endpoint");
  await page.waitForSelector(".leaflet-tile:not(.leaflet-tile-loaded)", { state: "detached" });

  return { page, messages, requestUrls, errors, postMessage };
}
