import { CAR_ID } from "../dev/scenarios/sampleProfile";
import { createDayFixture, createTestLocation } from "../dev/testing/createDayFixture";
import { createTaxYearFixture } from "../dev/testing/createTaxYearFixture";
import { createTestServices } from "../dev/testing/createTestServices";
import { buildPdfLog } from "../src/domain/pdfLog/buildPdfLog";
import { PAGE_HEIGHT, PAGE_WIDTH } from "../src/domain/pdfLog/layout";
import { launchBrowser } from "./support/launchBrowser";

let browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser?.close());

async function openLog(services) {
  const summary = await createTaxYearFixture(services).loadSummary();
  const page = await browser.newPage({ viewport: { width: PAGE_WIDTH, height: PAGE_HEIGHT } });
  await page.setContent(buildPdfLog(summary, "2026-12-15").html);
  return { page, summary };
}

/** Logs one leg to each `[name, address, purpose]`. */
async function addLegs(services, destinations) {
  const day = createDayFixture(services);
  await day.addStops("Start");
  for (const [index, [label, address, note]] of destinations.entries()) {
    const location = { ...createTestLocation(`Stop ${index}`), label, address };
    await services.stops.add({ ...day.key, location });
    await services.legs.edit(day.getLeg(index), {
      note,
      tollsCents: 99999,
      route: { manualTenths: 9990 },
    });
  }
}

/** Every page has its planned height, nothing is wider than its box, and printing adds no sheet. */
async function expectExactPages(page) {
  const { heights, overflowingTexts } = await page.evaluate(() => ({
    heights: [...document.querySelectorAll("section")].map((section) => section.offsetHeight),
    overflowingTexts: [...document.querySelectorAll("td, th, header, main > div")]
      .filter((element) => element.scrollWidth > element.clientWidth)
      .map((element) => element.textContent),
  }));
  expect(heights).toEqual(heights.map(() => PAGE_HEIGHT));
  expect(overflowingTexts).toEqual([]);
  const pdf = (await page.pdf({ format: "Letter" })).toString("latin1");
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(heights.length);
}

test("prints every leg of a log on numbered pages that each have a table header", async () => {
  const { services } = await createTestServices({ scenario: "free" });
  const { page, summary } = await openLog(services);
  const pageCount = await page.locator("section").count();

  await expectExactPages(page);
  expect(pageCount).toBeGreaterThan(3);
  expect(await page.locator("thead").count()).toBe(pageCount - 1);
  expect(await page.locator("tr.leg").count()).toBe(
    summary.report.days.flatMap((day) => day.legs).length,
  );
  expect(await page.locator("footer").last().innerText()).toContain(
    `Page ${pageCount} of ${pageCount}`,
  );
});

test("loses no text and keeps its page breaks with the longest and widest text", async () => {
  const { services } = await createTestServices({ scenario: "empty" });
  await services.vehicles.edit(CAR_ID, { name: "W".repeat(40), plateNote: "@".repeat(40) });
  const printableAscii = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));
  const destinations = [
    ["W".repeat(40), "@".repeat(1500), "m".repeat(120)],
    ["Long note", "1 Main St", "a\n".repeat(59) + "z"],
    ["東京".repeat(20), "🏠".repeat(250), "👩🏽‍🔧".repeat(17)],
    [
      "Each width",
      printableAscii.map((character) => character.repeat(80)).join(" "),
      "Æ".repeat(120),
    ],
  ];
  await addLegs(services, destinations);
  const { page } = await openLog(services);

  await expectExactPages(page);
  const readColumn = async (position) =>
    (await page.locator(`tr.leg td:nth-child(${position})`).allTextContents()).join("");
  const removeSpaces = (text) => text.replace(/\s/g, "");
  expect(removeSpaces(await readColumn(3))).toBe(
    removeSpaces(destinations.map(([name, address]) => name + address).join("")),
  );
  expect(removeSpaces(await readColumn(4))).toBe(
    removeSpaces(destinations.map(([, , note]) => note).join("")),
  );
});

test("shows user text literally", async () => {
  const { services } = await createTestServices({ scenario: "empty" });
  const [name, note] = ["</script><b>x", 'Peña 🏠, "keys"\n=1+1 &amp;'];
  await services.vehicles.edit(CAR_ID, { name: "</title><i>car" });
  await addLegs(services, [[name, "1 Main St", note]]);
  const { page } = await openLog(services);

  const [, , to, purpose] = await page.locator("tr.leg td").allInnerTexts();
  expect([to, purpose]).toEqual([`${name}\n1 Main St`, note]);
  expect(await page.locator("header p").first().innerText()).toBe("</title><i>car");
});

test("shows how long after its date a leg was logged", async () => {
  const { services } = await createTestServices({ scenario: "empty" });
  const year = createTaxYearFixture(services);
  await year.addDay("2026-12-11", [5]);
  await year.addDay("2026-12-15", [5]);
  const { page } = await openLog(services);

  expect(await page.locator("tr.leg td:last-child").allInnerTexts()).toEqual([
    "12/15/2026\n+4 days",
    "Same day\n9:00 AM",
  ]);
});
