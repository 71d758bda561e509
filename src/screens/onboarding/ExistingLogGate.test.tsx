import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import backupFile from "../../../dev/fixtures/version1/backup.json";
import { uploadScenario } from "../../../dev/scenarios/uploadScenario";
import { createTestFakes } from "../../../dev/testing/createTestFakes";
import { pressButton } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import { SyncError } from "../../platform/sync";

const listVehicles = (services) => services.ledger.store.getState().profile.vehicles;

async function createNewPhone() {
  const fakes = await createTestFakes();
  await uploadScenario("free", fakes.sync.cloud);
  fakes.sync.signIn();
  return fakes;
}

test("offers the iCloud log, and opens Today with it", async () => {
  const { getPathname } = await renderApp({ fakes: await createNewPhone() });

  await pressButton("Restore my log");

  expect(await screen.findByText("8:05 AM")).toBeOnTheScreen();
  expect(getPathname()).toBe("/");
});

test("finishes an interrupted restore on Try again", async () => {
  const fakes = await createNewPhone();
  fakes.sync.beforeRequest = (name) => {
    if (name === "fetchChanges") throw new SyncError({ code: "networkUnavailable" });
  };
  const { services } = await renderApp({ fakes });
  await pressButton("Restore my log");
  await screen.findByText(/Your log is safe in iCloud/);
  fakes.sync.beforeRequest = () => {};

  await pressButton("Try again");

  await waitFor(() => expect(listVehicles(services)).toHaveLength(1));
});

test("restores a backup file instead of creating a vehicle", async () => {
  const { fakes, services, getPathname } = await renderApp();
  fakes.files.setFileToPick("backup.json", JSON.stringify(backupFile));
  await pressButton("Skip");
  await pressButton("Restore from a backup file");
  expect(await screen.findByText("Adds 7 stops")).toBeOnTheScreen();

  await pressButton("Restore");

  await screen.findByText("Backup restored");
  expect(listVehicles(services)).toHaveLength(2);
  await waitFor(() => expect(getPathname()).toBe("/"));
});

test("a phone that was set up offline ends with one vehicle", async () => {
  const fakes = await createNewPhone();
  fakes.network.setConnected(false);
  const { services } = await renderApp({ fakes });
  await pressButton("Skip");
  fireEvent.changeText(await screen.findByLabelText("Vehicle name"), "My car");
  await pressButton("Start logging");
  await screen.findByRole("button", { name: "Add stop" });

  act(() => fakes.network.setConnected(true));
  await pressButton("Merge vehicles");

  await screen.findByText("Vehicles merged");
  expect(listVehicles(services)).toMatchObject([{ name: "Subaru Outback" }]);
});
