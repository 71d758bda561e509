import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createSamplePlace } from "../../../dev/scenarios/sampleProfile";
import { renderApp } from "../../../dev/testing/renderApp";

const OFFICE = createSamplePlace("office");

const renderPlaces = (scenario = "empty-subscriber") =>
  renderApp({ scenario, initialUrl: "/places" });
const findToggle = () => screen.findByRole("switch", { name: "Arrival reminder for Office" });

test("acceptance check 10: a reminder enabled with location denied reverts and shows the banner", async () => {
  const { fakes, services } = await renderPlaces();
  fakes.geofencing.setPermission("denied");

  fireEvent.press(await findToggle());

  expect(await screen.findByText("Reminders need your location")).toBeVisible();
  await waitFor(async () => expect(await findToggle()).not.toBeChecked());
  expect(services.ledger.store.getState().profile.places.some((place) => place.reminderOn)).toBe(
    false,
  );
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(fakes.links.systemSettingsOpenCount).toBe(1);
});

test("reverts when notifications are refused", async () => {
  const { fakes } = await renderPlaces();
  fakes.notifications.setPermission(false);

  fireEvent.press(await findToggle());

  expect(await screen.findByText("Reminders need notifications")).toBeVisible();
  await waitFor(async () => expect(await findToggle()).not.toBeChecked());
});

test("stays on and monitors the place when both permissions are granted", async () => {
  const { fakes } = await renderPlaces();

  fireEvent.press(await findToggle());

  await waitFor(() => expect(fakes.geofencing.regions).toHaveLength(1));
  expect(await findToggle()).toBeChecked();
});

test("offers the prompts for a reminder that synced to a device without permission", async () => {
  const { fakes, services } = await renderPlaces();
  await services.places.edit(OFFICE.id, { reminderOn: true });

  fireEvent.press(await screen.findByRole("button", { name: "Allow" }));

  await waitFor(() => expect(fakes.geofencing.regions).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText("Paused")).toBeNull());
});

test("opens Subscription for a free user without asking for a permission", async () => {
  const { fakes, getPathname } = await renderPlaces("free");

  fireEvent.press(await findToggle());

  await waitFor(() => expect(getPathname()).toBe("/subscription"));
  expect(fakes.geofencing.permission).toBe("denied");
});
