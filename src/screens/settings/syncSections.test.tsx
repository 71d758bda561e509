import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FAKE_ACCOUNT_ID } from "../../../dev/fakes/FakeSync";
import { loadScenario } from "../../../dev/scenarios/loadScenario";
import { createTestFakes } from "../../../dev/testing/createTestFakes";
import { pressButton } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";

async function renderSyncedSettings() {
  const fakes = await createTestFakes();
  fakes.sync.signIn();
  const app = await renderApp({ fakes, scenario: "free", initialUrl: "/settings" });
  await screen.findByText("Last synced today at 9:00 AM");
  return app;
}

test("shows Sync off while signed out", async () => {
  await renderApp({ scenario: "empty", initialUrl: "/settings" });
  expect(await screen.findByText("Sync off")).toBeOnTheScreen();
});

test("names a full iCloud and what to do", async () => {
  const fakes = await createTestFakes();
  fakes.sync.signIn();
  fakes.sync.cloud.quotaBytes = 100;
  await renderApp({ fakes, scenario: "empty", initialUrl: "/settings" });

  expect(await screen.findByText("iCloud storage is full")).toBeOnTheScreen();
  expect(screen.getByText(/Free up iCloud space/)).toBeOnTheScreen();
});

test("uploads to another account only after the user agrees", async () => {
  const { fakes } = await renderSyncedSettings();
  act(() => fakes.sync.signIn("account-2"));
  await pressButton(/Sync paused/);
  expect(fakes.sync.cloud.listRecords("account-2")).toEqual([]);

  await pressButton("Sync with this account");

  await screen.findByText("Sync on");
  expect(fakes.sync.cloud.listRecords("account-2")).not.toEqual([]);
});

test("deletes the log, iCloud's copy and the widget's values after DELETE is typed", async () => {
  const { fakes, getPathname } = await renderSyncedSettings();
  await pressButton(/Delete all data/);
  expect(await screen.findByRole("button", { name: "Delete everything" })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), "DELETE ");
  await pressButton("Delete everything");

  await waitFor(() => expect(getPathname()).toBe("/onboarding"));
  await waitFor(() => expect(fakes.sync.cloud.listRecords(FAKE_ACCOUNT_ID)).toEqual([]));
  expect(fakes.widget.getValues()).toMatchObject({ stopCount: 0 });
});

test("a free user exports a backup, and brings a deleted place back from it", async () => {
  const { fakes, services } = await renderApp({ scenario: "free", initialUrl: "/settings" });
  await pressButton(/Export a backup file/);
  await waitFor(() => expect(fakes.files.sharedFiles).toHaveLength(1));
  fakes.files.setFileToPick("backup.json", fakes.files.sharedFiles[0].text);
  await act(() => services.places.delete("place-signShop"));

  await pressButton(/Restore from a backup file/);
  fireEvent.press(await screen.findByRole("checkbox", { name: /Sign shop/ }));
  await pressButton("Restore");

  await screen.findByText("Backup restored");
  expect(services.ledger.store.getState().profile.places).toHaveLength(4);
});

test("says why a file is refused", async () => {
  const { fakes } = await renderApp({ scenario: "empty", initialUrl: "/settings" });
  fakes.files.setFileToPick("trips.csv", "date,miles");

  await pressButton(/Restore from a backup file/);

  expect(await screen.findByText(/isn’t a Mileage Ledger backup/)).toBeOnTheScreen();
});

test("reports a damaged month, and recovers it from iCloud", async () => {
  const { fakes } = await renderSyncedSettings();
  fakes.storage.items.set("ledger/month/2026-11", "{");
  await renderApp({ fakes, initialUrl: "/settings" });
  expect(await screen.findByText(/^November 2026\./)).toBeOnTheScreen();

  await pressButton("Recover from iCloud");

  await screen.findByText(/Recovered from iCloud/);
  expect(screen.queryByText("Part of your log is damaged")).toBeNull();
});

test("leaves a damaged profile's screen once it is set aside", async () => {
  const fakes = await createTestFakes();
  await loadScenario("free", fakes);
  fakes.storage.items.set("ledger/profile", "{");
  await renderApp({ fakes });

  await pressButton("Continue without it");
  await pressButton("Start that part over");

  expect(await screen.findByRole("button", { name: "Add stop" })).toBeOnTheScreen();
});
