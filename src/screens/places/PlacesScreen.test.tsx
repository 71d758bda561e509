import { screen, waitFor } from "@testing-library/react-native";

import { createSamplePlace } from "../../../dev/scenarios/sampleProfile";
import { pressButton, typeText } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";

async function renderFivePlaces() {
  const app = await renderApp({ scenario: "empty", initialUrl: "/places" });
  for (const landmarkId of ["home", "office", "titleCompany", "signShop", "bank"]) {
    await app.services.places.add(createSamplePlace(landmarkId));
  }
  await screen.findByText("5 of 5 free places");
  return app;
}

test("acceptance check 7: a free user with 5 places who adds a sixth gets the Subscription screen", async () => {
  const { getPathname } = await renderFivePlaces();

  await pressButton("Add a place");

  await screen.findByText("Save more places");
  expect(getPathname()).toBe("/subscription");
});

test("opens the editor for the sixth place after a purchase", async () => {
  const { getPathname } = await renderFivePlaces();
  await pressButton("Add a place");

  await pressButton("Start 14-day free trial");

  await screen.findByLabelText("Address");
  expect(getPathname()).toBe("/place");
});

test("keeps a sixth place editable after a lapse", async () => {
  const { fakes } = await renderApp({ scenario: "empty-subscriber", initialUrl: "/places" });
  fakes.billing.setState("lapsed");
  await screen.findByText("You can keep using all your places");

  await pressButton(/Sign shop/);
  await typeText("Name", "Print shop");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Print shop/ })).toBeOnTheScreen();
});

test("filters places by address, ignoring case", async () => {
  await renderApp({ scenario: "empty-subscriber", initialUrl: "/places" });

  await typeText("Search places", " MILL ave ");

  await waitFor(() => expect(screen.queryAllByText("Sign shop").length).toBe(0));
  expect(screen.getByText("Office")).toBeOnTheScreen();
});

test("finds a place without its accents and apostrophe", async () => {
  const { services } = await renderApp({ scenario: "empty-subscriber", initialUrl: "/places" });
  await services.places.add({ name: "Peña’s", address: "1 Elm St", lat: 1, lon: 0 });

  await typeText("Search places", "penas");

  await waitFor(() => expect(screen.queryAllByText("Sign shop").length).toBe(0));
  expect(screen.getByText("Peña’s")).toBeOnTheScreen();
});
