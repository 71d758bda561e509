import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { VAN_ID } from "../../../dev/scenarios/sampleProfile";
import {
  addAddress,
  expectTotals,
  listReadyLegLabels,
  listStopLabels,
  listStopNames,
  MAIN_ST,
  PRAIRIE_RD,
  pressButton,
  pressChip,
  typeText,
} from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";

/** The stand-in API proposes 6.2 mi for every leg. */
async function renderChain(...placeNames) {
  const app = await renderApp({ scenario: "empty-subscriber" });
  for (const name of placeNames) await pressChip(name);
  await waitFor(() => expect(listReadyLegLabels()).toHaveLength(placeNames.length - 1));
  return app;
}

async function getDay({ ledger }) {
  return (await ledger.getMonth("2026-12")).days.at(-1);
}

function pressTag(legName, tagLabel) {
  fireEvent.press(within(screen.getByLabelText(`${legName}, tag`)).getByText(tagLabel));
}

function swipeStop(stopIndex) {
  fireEvent(screen.UNSAFE_getAllByType(Swipeable)[stopIndex], "swipeableWillOpen");
}

function setTimeAndForeground(fakes, isoTime) {
  fakes.clock.setTime(isoTime);
  fakes.appLifecycle.emitForeground();
}

describe("totals", () => {
  test("acceptance check 4: 10.0 business and 4.0 personal miles at $0.70 total $7.00", async () => {
    const { services } = await renderApp({ scenario: "empty-subscriber" });
    await services.rates.setCustomRate(700);
    for (const name of ["Office", "Sign shop", "Title company"]) await pressChip(name);
    const { legs } = await getDay(services);
    await services.legs.edit(legs[0], { route: { manualTenths: 100 } });
    await services.legs.edit(legs[1], { route: { manualTenths: 40 } });
    await expectTotals("14.0", "0.0", "$9.80");

    pressTag("Sign shop to Title company", "Personal");
    await expectTotals("10.0", "4.0", "$7.00");
  });

  test("labels the deduction of a day in 2027 as an estimate", async () => {
    const { fakes } = await renderApp({ scenario: "empty-subscriber" });
    setTimeAndForeground(fakes, "2027-01-05T09:00:00-06:00");
    await screen.findByText("Tuesday, January 5");
    await pressChip("Office");

    expect(screen.getByText("Estimate at $0.76 a mile")).toBeOnTheScreen();
  });

  test("gives a past day its own date's rate and approximate times", async () => {
    await renderApp({ scenario: "empty", initialUrl: "/day?date=2025-12-31" });
    await addAddress(MAIN_ST);
    await addAddress(PRAIRIE_RD);

    await expectTotals("6.2", "0.0", "$4.34");
    expect(listStopLabels()).toEqual([
      expect.stringContaining("about 9:00 AM"),
      expect.stringContaining("about 9:30 AM"),
    ]);
  });

  test("renders only the changed leg and the totals after a tag change", async () => {
    await renderChain("Office", "Sign shop", "Title company");
    // A host element receives a new props object whenever its component renders.
    const listRenderedProps = () =>
      screen.UNSAFE_root.findAll(({ type }) => type === "Text").map(({ props }) => props);
    const propsBefore = new Set(listRenderedProps());
    pressTag("Office to Sign shop", "Personal");
    await expectTotals("6.2", "6.2", "$4.71");

    const renderedTexts = listRenderedProps()
      .filter((props) => !propsBefore.has(props))
      .map(({ children }) => children);
    expect(renderedTexts).toEqual([
      ...["6.2", "mi", "Proposed · Pick up yard signs", "Business", "Personal"],
      ...["Business", "6.2", "mi", "Personal", "6.2", "mi", "Deduction", "$4.71"],
    ]);
  });
});

describe("next stops", () => {
  test("logs a six-stop day in six taps, with purposes filled in and the commute excluded", async () => {
    const names = ["Home", "Office", "Title company", "Sign shop", "Office", "Home"];
    await renderChain(...names);

    expect(listStopNames()).toEqual(names);
    expect(listReadyLegLabels()).toEqual([
      expect.stringContaining("Commute"),
      "Office to Title company, 6.2 mi, Proposed · Closing",
      "Title company to Sign shop, 6.2 mi, Proposed · Pick up yard signs",
      "Sign shop to Office, 6.2 mi, Proposed · Team meeting",
      expect.stringContaining("Commute"),
    ]);
    await expectTotals("18.6", "12.4", "$14.14");
  });

  test("offers Home first on an empty day", async () => {
    await renderApp({ scenario: "empty-subscriber" });

    expect((await screen.findAllByHintText("Adds this stop"))[0]).toHaveTextContent("Home");
  });

  test("starts a new day at midnight and offers the previous stop", async () => {
    const { fakes } = await renderChain("Office");
    fakes.clock.setTime("2026-12-15T23:30:00-06:00");
    await pressChip("Sign shop");
    await expectTotals("6.2", "0.0", "$4.71");

    setTimeAndForeground(fakes, "2026-12-16T00:20:00-06:00");
    await screen.findByText("Wednesday, December 16");
    await pressChip("Continue from Sign shop");
    expect(listStopNames()).toEqual(["Sign shop"]);
    await expectTotals("0.0", "0.0", "$0.00");
  });

  test("still offers the previous stop once the arrival after midnight is logged", async () => {
    const { fakes } = await renderApp({ scenario: "empty-subscriber" });
    fakes.clock.setTime("2026-12-15T23:30:00-06:00");
    await pressChip("Sign shop");
    setTimeAndForeground(fakes, "2026-12-16T00:20:00-06:00");
    await screen.findByText("Wednesday, December 16");
    await pressChip("Office");

    await pressChip("Came from Sign shop");

    expect(listStopNames()).toEqual(["Sign shop", "Office"]);
    await expectTotals("6.2", "0.0", "$4.71");
  });
});

describe("editing stops", () => {
  test("acceptance check 8: deleting the middle stop of three leaves one recomputed leg", async () => {
    const { api, services } = await renderChain("Office", "Sign shop", "Title company");
    const [first, , last] = (await getDay(services)).stops;
    swipeStop(1);

    await expectTotals("6.2", "0.0", "$4.71");
    expect(listReadyLegLabels()).toEqual([
      expect.stringContaining("Office to Title company, 6.2 mi"),
    ]);
    expect(api.getRequestBodies("/routes").at(-1)).toEqual({
      from: { lat: first.lat, lon: first.lon },
      to: { lat: last.lat, lon: last.lon },
    });
  });

  test("restores a deleted stop and its miles with Undo while offline", async () => {
    const { fakes } = await renderChain("Office", "Sign shop", "Title company");
    fakes.network.setConnected(false);
    fireEvent(screen.getByRole("button", { name: /^Sign shop, / }), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await screen.findByText("Pending");
    await expectTotals("0.0", "0.0", "$0.00");

    await pressButton("Undo");
    await expectTotals("12.4", "0.0", "$9.42");
  });

  test("moves the third stop of A, B, A, B up to give A, A, B, B", async () => {
    await renderChain("Office", "Sign shop", "Office", "Sign shop");
    await pressButton("Reorder stops");
    fireEvent.press((await screen.findAllByRole("button", { name: "Move Office up" }))[1]);
    await pressButton("Done");

    await expectTotals("6.2", "0.0", "$4.71");
    expect(listStopNames()).toEqual(["Office", "Office", "Sign shop", "Sign shop"]);
  });

  test("sorts the stops again after an arrival time is edited", async () => {
    await renderChain("Office", "Sign shop");
    await pressButton(/^Sign shop, /);
    fireEvent(await screen.findByLabelText("Arrival time"), "change", "08:15");
    await pressButton("Save");

    await waitFor(() => expect(listStopNames()).toEqual(["Sign shop", "Office"]));
    expect(listStopLabels()[0]).toContain("8:15 AM");
  });

  test("routes a failed leg after its address is corrected", async () => {
    await renderChain("Office");
    await addAddress("9 Nowhere Ln", "Add anyway");
    await pressButton(/^9 Nowhere Ln, /);
    await pressButton(/Change/);
    await typeText("Address", PRAIRIE_RD);
    await pressButton(/742 Prairie Rd/);
    await pressButton("Save");

    await expectTotals("6.2", "0.0", "$4.71");
  });

  test("keeps the tag and offers a retry when the write fails", async () => {
    const { fakes } = await renderChain("Office", "Sign shop");
    fakes.storage.beforeWrite = () => {
      throw new Error("disk full");
    };
    pressTag("Office to Sign shop", "Personal");
    await screen.findByText(/Couldn’t save that/);
    await expectTotals("6.2", "0.0", "$4.71");

    fakes.storage.beforeWrite = () => {};
    await pressButton("Retry");
    await expectTotals("0.0", "6.2", "$0.00");
  });
});

describe("unresolved legs", () => {
  test("fails a leg at once when no road joins its stops, and routes it on Retry", async () => {
    const { api } = await renderChain("Office");
    api.setFailure("/routes", 422);
    await pressChip("Sign shop");
    await screen.findByText("Couldn’t get a route");

    api.setFailure("/routes", null);
    await pressButton("Retry");
    await expectTotals("6.2", "0.0", "$4.71");
  });

  test("applies last time's miles to a pending leg with one tap", async () => {
    const { fakes } = await renderChain("Office", "Sign shop", "Office");
    fakes.network.setConnected(false);
    await pressChip("Sign shop");
    await pressButton("Use last time’s 6.2 mi");

    await expectTotals("18.6", "0.0", "$14.14");
  });
});

describe("whole days", () => {
  test("previews and repeats a day on two dates", async () => {
    const { services } = await renderChain("Office", "Sign shop");
    await pressButton("Repeat this day");
    for (const name of ["Monday, December 14", "Friday, December 11"])
      fireEvent.press(await screen.findByRole("checkbox", { name }));
    await waitFor(() => expect(screen.getAllByText("Office → Sign shop")).toHaveLength(2));
    await pressButton("Repeat on 2 days");
    await screen.findByText("Repeated on 2 days");

    const { days } = await services.ledger.getMonth("2026-12");
    expect(days.map(({ date, deductionCents }) => [date, deductionCents])).toEqual([
      ["2026-12-11", 471],
      ["2026-12-14", 471],
      ["2026-12-15", 471],
    ]);
  });

  test("moves a day to another vehicle and shows that vehicle", async () => {
    const { services } = await renderChain("Office", "Sign shop");
    await pressButton("Move to another vehicle");
    await pressButton("Move day");

    await screen.findByText("Moved to Ford Transit");
    await expectTotals("6.2", "0.0", "$4.71");
    expect((await getDay(services)).vehicleId).toBe(VAN_ID);
  });

  test("keeps a separate chain for each vehicle", async () => {
    await renderChain("Office", "Sign shop");
    await pressButton("Subaru Outback");
    fireEvent.press(await screen.findByRole("radio", { name: /Ford Transit/ }));

    await screen.findByText("Add your first stop of the day.");
    await expectTotals("0.0", "0.0", "$0.00");
  });

  test("makes another vehicle read-only after a lapse", async () => {
    const { getPathname } = await renderApp({
      scenario: "lapsed",
      initialUrl: `/day?vehicleId=${VAN_ID}`,
    });
    await screen.findByText("This vehicle is read-only");
    expect(screen.queryAllByHintText("Adds this stop")).toHaveLength(0);

    await pressButton("Add stop");
    await waitFor(() => expect(getPathname()).toBe("/subscription"));
  });

  test("flags a day that sync merged until the user confirms it", async () => {
    const { services } = await renderChain("Office");
    const { id } = await getDay(services);
    await services.ledger.updateMonth("2026-12", () => ({ mergeFlags: [{ id, isRaised: true }] }));
    await screen.findByText("Check this day");
    await pressButton("Looks right");

    await waitFor(async () => expect((await getDay(services)).needsMergeReview).toBe(false));
  });
});
