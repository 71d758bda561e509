import { setUpPreview } from "./support/setUpPreview";

const openPage = setUpPreview();

describe("the dev entry", () => {
  test("keeps the data and the subscription across a reload", async () => {
    const { page } = await openPage({ scenario: "empty-subscriber", path: "/places" });

    await page.reload();

    await page.getByText("Office", { exact: true }).waitFor();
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
