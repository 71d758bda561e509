import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

export const MAIN_ST = "100 Main St, Fairhaven, KS 67999";
export const PRAIRIE_RD = "742 Prairie Rd, Fairhaven, KS 67999";

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitUntilAddStopCloses(): Promise<void> {
  await waitFor(() => expect(screen.queryByLabelText("Address") === null).toBe(true));
}

/** Adds a stop from a day's screen. */
export async function addAddress(text: string, buttonName = "Add"): Promise<void> {
  await pressButton("Add stop");
  await typeText("Address", text);
  await pressButton(buttonName);
  await waitUntilAddStopCloses();
}

/** Taps a "Next stop" chip, and resolves once the stop is in the chain. */
export async function pressChip(name: string): Promise<void> {
  const stopCount = listStopLabels().length;
  const chips = await screen.findAllByHintText("Adds this stop");
  const chip = chips.find((candidate) => within(candidate).queryByText(name));
  if (!chip) throw new Error(`No "Next stop" chip has the name ${name}`);
  fireEvent.press(chip);
  await waitFor(() => expect(listStopLabels()).toHaveLength(stopCount + 1));
}

/** The accessible names of the chain's stops, such as "Home, 100 Main St, 9:00 AM". */
export function listStopLabels(): string[] {
  return screen.queryAllByHintText("Edits this stop").map(({ props }) => props.accessibilityLabel);
}

export function listStopNames(): string[] {
  return listStopLabels().map((label) => label.replace(/, .*/, ""));
}

/** The accessible names of the legs that have miles, such as "Home to Office, 6.2 mi, Proposed". */
export function listReadyLegLabels(): string[] {
  return screen.queryAllByHintText("Opens the route").map(({ props }) => props.accessibilityLabel);
}

export async function expectTotals(
  business: string,
  personal: string,
  deduction: string,
): Promise<void> {
  await screen.findByLabelText(`Business ${business} mi`);
  await screen.findByLabelText(`Personal ${personal} mi`);
  await screen.findByLabelText(`Deduction ${deduction}`);
}
