import type { ScreenState } from "../support/screenState";
import { fillAddress } from "../support/steps";

const path = "/add-stop";

function createSearchState(name: string, text: string, expectedText: string): ScreenState {
  return {
    name,
    scenario: "free",
    path,
    async prepare(page) {
      await fillAddress(page, text);
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const states: ScreenState[] = [
  { name: "add-stop", scenario: "free", path },
  { name: "add-stop-empty", scenario: "empty", path },
  createSearchState("add-stop-suggestions", "742 prairie", "Is this the address?"),
  createSearchState("add-stop-not-found", "9 Nowhere Ln", "Add anyway"),
  createSearchState("add-stop-po-box", "PO Box 9, Fairhaven", "A PO box"),
  {
    name: "add-stop-save-place",
    scenario: "empty",
    path,
    async prepare(page) {
      await fillAddress(page, "742 prairie");
      await page.getByRole("switch", { name: "Save as place" }).click();
    },
  },
  {
    name: "add-stop-offline",
    scenario: "free",
    path,
    async prepare(page) {
      await page.evaluate(() => dev.adapters.network.setConnected(false));
      await fillAddress(page, "12 Mill Rd, Fairhaven");
      await page.getByText("You’re offline").waitFor();
    },
  },
];
