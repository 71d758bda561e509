import { setUpPreview } from "./support/setUpPreview";
import { addAddress, pressButton } from "./support/steps";

// One file, because two dev servers in one checkout would share NativeWind's style cache.
const openPage = setUpPreview();

test("walks from onboarding to a priced day that survives a reload", async () => {
  const { page, consoleProblems } = await openPage({ scenario: "first-launch" });
  for (let panelIndex = 0; panelIndex < 3; panelIndex++) await pressButton(page, "Continue");
  await page.getByLabel("Vehicle name").fill("Civic");
  await page.getByText("Custom rate").click();
  await page.getByLabel("Rate per mile").fill("0.70");
  await pressButton(page, "Start logging");
  await page.getByText("Add your first stop of the day.").waitFor();

  await addAddress(page, "100 Main St, Fairhaven, KS 67999");
  await addAddress(page, "742 Prairie Rd, Fairhaven, KS 67999");
  await page.getByLabel("Business 6.2 mi").waitFor();
  await page.getByLabel("Deduction $4.34").waitFor();
  expect(consoleProblems).toEqual([]);

  await page.evaluate("history.replaceState(null, '', '/?now=2026-12-15T17:00:00-06:00')");
  await page.reload();
  await page.getByLabel("Deduction $4.34").waitFor();
});

test("deletes a stop with a swipe and restores it with Undo", async () => {
  const { page } = await openPage({ scenario: "free" });
  const stop = page.getByRole("button", { name: /^Office, / });
  const { x, y, width, height } = await stop.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await stop.waitFor({ state: "detached" });

  await pressButton(page, "Undo");
  await stop.waitFor();
  expect(await page.getByRole("dialog").count()).toBe(0);
});

describe("the dev entry", () => {
  test("keeps the data and the subscription across a reload", async () => {
    const { page } = await openPage({ scenario: "empty-subscriber", path: "/places" });

    await page.reload();

    await page.getByRole("button", { name: /^Office 410 Mill Ave/ }).waitFor();
    expect(await page.evaluate("dev.adapters.billing.state")).toBe("subscriber");
  });

  test("loads a scenario from the dev panel", async () => {
    const { page } = await openPage({ scenario: "empty" });
    await page.reload();

    await page.getByRole("button", { name: "Open dev panel" }).click();
    const reloaded = page.waitForEvent("load");
    await page.getByRole("button", { name: "empty-subscriber" }).click();
    await reloaded;

    await page.getByRole("button", { name: "Open dev panel" }).waitFor();
    expect(await page.evaluate("dev.adapters.billing.state")).toBe("subscriber");
  });
});
