import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, typeText } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";

async function renderVehicles(scenario = "empty-subscriber") {
  const app = await renderApp({ scenario, initialUrl: "/vehicles" });
  const expectVehicles = (expected) =>
    waitFor(() =>
      expect(app.services.ledger.store.getState().profile.vehicles).toMatchObject(expected),
    );
  return { ...app, expectVehicles };
}

test("adds a vehicle with a plate note", async () => {
  const { expectVehicles } = await renderVehicles();

  await pressButton("Add a vehicle");
  await typeText("Name", "  Honda  Civic ");
  await typeText("Plate note", "KS 100 ABC");
  await pressButton("Save");

  await expectVehicles([
    {},
    {},
    { name: "Honda Civic", plateNote: "KS 100 ABC", isDefault: false },
  ]);
});

test("refuses an empty name", async () => {
  await renderVehicles();

  await pressButton("Add a vehicle");
  await pressButton("Save");

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
});

test("lets a free user rename their vehicle", async () => {
  const { expectVehicles } = await renderVehicles("empty");

  await pressButton(/Subaru Outback/);
  await typeText("Name", "Work car");
  await pressButton("Save");

  await expectVehicles([{ name: "Work car" }]);
});

test("archives and restores a vehicle", async () => {
  const { expectVehicles } = await renderVehicles();
  await pressButton(/Ford Transit/);
  await pressButton("Archive");
  await screen.findByText("Archived");

  await pressButton(/Ford Transit/);
  await pressButton("Restore");

  await expectVehicles([{ archived: false }, { archived: false }]);
});

test("keeps a typed name when the vehicle is made the default", async () => {
  const { expectVehicles } = await renderVehicles();

  await pressButton(/Ford Transit/);
  await typeText("Name", "Van");
  await pressButton("Make default");

  await expectVehicles([{ isDefault: false }, { name: "Van", isDefault: true }]);
});

describe("after a lapse", () => {
  async function openReadOnlyVehicle() {
    const app = await renderVehicles();
    app.fakes.billing.setState("lapsed");
    await pressButton("Read-only");
    await screen.findByText(/you can log with one vehicle/);
    return app;
  }

  test("an extra vehicle cannot be renamed", async () => {
    await openReadOnlyVehicle();

    expect(screen.queryByLabelText("Name")).toBeNull();
  });

  test("changing the default changes which vehicle is read-only", async () => {
    await openReadOnlyVehicle();

    await pressButton("Make default");

    await waitFor(() =>
      expect(screen.getByRole("button", { name: "Read-only" })).toHaveTextContent(/Subaru Outback/),
    );
  });
});
