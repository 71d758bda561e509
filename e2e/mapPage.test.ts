import { readFileSync } from "node:fs";
import path from "node:path";

import { encode } from "@mapbox/polyline";

import { FAIRHAVEN_MATCHES, FAIRHAVEN_ROUTES } from "../dev/fairhaven/fixedAnswers";
import { getMapColors } from "../src/components/routeMap/mapColors";
import { launchBrowser } from "./support/launchBrowser";
import { openMapPage } from "./support/openMapPage";

const archive = readFileSync(path.join(__dirname, "../dev/fairhaven/map.pmtiles"));
const scene = {
  routes: FAIRHAVEN_ROUTES.map(({ polyline, mainRoadName }, index) => ({
    polyline,
    roadName: mainRoadName,
    distanceLabel: ["6.2 mi", "7.5 mi", "9.9 mi"][index],
  })),
  selectedIndex: 0,
  start: { ...FAIRHAVEN_MATCHES[0], label: "Office" },
  end: { ...FAIRHAVEN_MATCHES[1], label: "Alvarez listing" },
  colors: getMapColors("light", "accent"),
};

let browser;
beforeAll(async () => (browser = await launchBrowser()));
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser?.close());

/** Resolves once a tile canvas holds an opaque pixel of `hexColor`. */
function waitForTileColor(page, hexColor) {
  const [red, green, blue] = Buffer.from(hexColor.slice(1), "hex");
  return page.waitForFunction(
    (expectedPixel) =>
      Array.from(document.querySelectorAll("canvas")).some((canvas) => {
        const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
        return new Uint32Array(data.buffer).includes(expectedPixel);
      }),
    Buffer.from([red, green, blue, 255]).readUInt32LE(),
  );
}

async function dragMap(page) {
  await page.mouse.move(20, 120);
  await page.mouse.down();
  await page.mouse.move(120, 150, { steps: 4 });
  await page.mouse.up();
}

function listSelections(messages) {
  return messages.filter(({ type }) => type === "select").map(({ routeIndex }) => routeIndex);
}

test("draws, pans and zooms the basemap without a request", async () => {
  const { page, requestUrls, errors } = await openMapPage(browser, { scene, archive });
  await waitForTileColor(page, scene.colors.water);

  await dragMap(page);
  await page.mouse.dblclick(20, 20);
  await page.getByText("3000 ft").waitFor();
  await page.waitForSelector(".leaflet-tile:not(.leaflet-tile-loaded)", { state: "detached" });

  expect(requestUrls).toEqual([]);
  expect(errors).toEqual([]);
});

test("reads only the directory and the tiles in view", async () => {
  const { page, messages } = await openMapPage(browser, { scene, archive });

  const tileReads = messages.filter(({ type }) => type === "read").slice(2);

  expect(tileReads.length).toBeGreaterThan(0);
  expect(tileReads.length).toBeLessThanOrEqual(await page.locator("canvas").count());
});

test("repaints the basemap when the theme changes", async () => {
  const { page, postMessage } = await openMapPage(browser, { scene, archive });
  const colors = getMapColors("dark", "accent");

  await postMessage({ type: "scene", scene: { ...scene, colors } });

  await expect(waitForTileColor(page, colors.water)).resolves.toBeDefined();
});

test("shows a place named </script><b>x as literal text", async () => {
  const end = { ...scene.end, label: "</script><b>x" };

  const { page } = await openMapPage(browser, { scene: { ...scene, end }, archive });

  expect(await page.locator(".endpoint-name").allInnerTexts()).toEqual(["Office", "</script><b>x"]);
  expect(await page.locator("b").count()).toBe(0);
});

test("selects a route when its label is tapped", async () => {
  const { page, messages } = await openMapPage(browser, { scene, archive });

  await page.locator(".distance", { hasText: "7.5 mi" }).click();
  await page.evaluate(() => null);

  expect(listSelections(messages)).toEqual([1]);
});

test("selects the route nearest to a tap beside its line", async () => {
  const { page, messages } = await openMapPage(browser, { scene, archive });
  const start = await page.locator(".endpoint.start").boundingBox();

  await page.mouse.click(start.x - 6, start.y + 55);
  await page.evaluate(() => null);

  expect(listSelections(messages)).toEqual([2]);
});

test("restores the initial view from the button that appears after a pan", async () => {
  const { page } = await openMapPage(browser, { scene, archive });
  const initialBox = await page.locator(".endpoint.start").boundingBox();
  await dragMap(page);

  await page.getByRole("button", { name: "Show whole route" }).click();

  expect(await page.locator(".endpoint.start").boundingBox()).toEqual(initialBox);
  expect(await page.getByRole("button").count()).toBe(0);
});

test("names the roads and keeps the scale bar and credit without an archive", async () => {
  const { page, errors } = await openMapPage(browser, { scene, archive: null });

  const text = await page.locator("body").innerText();

  for (const expected of ["Northgate Blvd", "1 mi", "© OpenStreetMap contributors"]) {
    expect(text).toContain(expected);
  }
  expect(errors).toEqual([]);
});

test("draws state borders under a long route", async () => {
  const end = { lat: 39.74, lon: -104.99, label: "Denver" };
  const polyline = encode([scene.start, end].map(({ lat, lon }) => [lat, lon]));
  const routes = [{ polyline, distanceLabel: "372.0 mi", roadName: "I 70" }];

  const { page } = await openMapPage(browser, { scene: { ...scene, routes, end }, archive: null });

  expect(await page.locator('.state:not([d="M0 0"])').count()).toBeGreaterThanOrEqual(2);
});

test("keeps the labels of three identical routes apart on a narrow phone", async () => {
  const routes = scene.routes.map((route) => ({ ...route, polyline: scene.routes[0].polyline }));
  const options = { scene: { ...scene, routes }, archive: null, width: 288 };
  const { page } = await openMapPage(browser, options);

  const labels = await page.locator(".distance, .endpoint-name, .leaflet-control").all();
  const boxes = await Promise.all(labels.map((label) => label.boundingBox()));

  const overlappingPairs = boxes.flatMap((a, index) =>
    boxes
      .slice(index + 1)
      .filter((b) => a.x < b.x + b.width && b.x < a.x + a.width)
      .filter((b) => a.y < b.y + b.height && b.y < a.y + a.height),
  );
  expect(boxes).toHaveLength(7);
  expect(overlappingPairs).toEqual([]);
});
