import { screen, waitFor } from "@testing-library/react-native";

import { CAR_ID, createSamplePlace } from "../../../dev/scenarios/sampleProfile";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { listStopNames, pressButton } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import { FIRST_SEND_TIME, WEEKLY_SCHEDULE } from "../../../dev/testing/reportSchedule";
import { createLocationFromPlace } from "../../domain/location";

const OFFICE = createSamplePlace("office");

/** A closed app whose last stop was the sign shop, and the reminder of its arrival at the office. */
async function createArrivedDevice() {
  const { api, fakes, services, stopServices } = await createTestServices({
    scenario: "empty-subscriber",
  });
  const location = createLocationFromPlace(createSamplePlace("signShop"));
  await services.stops.add({ date: "2026-12-15", vehicleId: CAR_ID, location });
  await services.reminders.setReminder(OFFICE.id, true);
  await services.reminders.refresh();
  fakes.clock.advanceMinutes(20);
  await fakes.geofencing.moveTo(OFFICE);
  stopServices();
  return { api, fakes, reminder: fakes.notifications.getDelivered()[0] };
}

test("a tap from a cold start opens Today with the stop added and its leg computing", async () => {
  const { api, fakes, reminder } = await createArrivedDevice();
  api.holdResponses("/routes");
  fakes.clock.advanceMinutes(60);
  fakes.notifications.emitTap(reminder);

  await renderApp({ fakes });

  expect(await screen.findByLabelText(/^Office, .*9:20 AM/)).toBeVisible();
  await waitFor(() => expect(api.getRequestBodies("/routes")).toHaveLength(1));
  api.releaseResponses("/routes");
  expect(await screen.findByLabelText(/Office, 6\.2 mi/)).toBeVisible();
});

test("two taps from another screen return to Today and add one stop", async () => {
  const { fakes, reminder } = await createArrivedDevice();
  const { getPathname } = await renderApp({ fakes, initialUrl: "/places" });
  await screen.findByRole("heading", { name: "Places" });

  fakes.notifications.emitTap(reminder);
  fakes.notifications.emitTap(reminder);

  await waitFor(() => expect(getPathname()).toBe("/"));
  await screen.findByLabelText(/Office, 6\.2 mi/);
  expect(listStopNames()).toEqual(["Sign shop", "Office"]);
});

test("a tap on the next day opens the day of the arrival", async () => {
  const { fakes, reminder } = await createArrivedDevice();
  fakes.clock.advanceMinutes(24 * 60);
  fakes.notifications.emitTap(reminder);

  const { getPathname } = await renderApp({ fakes });

  await waitFor(() => expect(getPathname()).toBe("/day"));
  expect(await screen.findByLabelText(/Office, 6\.2 mi/)).toBeVisible();
});

/** A closed app whose report has been queued for 24 hours. */
async function createOverdueDevice({ hasNotificationPermission }) {
  const { api, fakes, services, stopServices } = await createTestServices({
    scenario: "empty-subscriber",
  });
  fakes.notifications.setPermission(hasNotificationPermission);
  await services.reportDelivery.saveSchedule(WEEKLY_SCHEDULE);
  api.setFailure("/reports/send", 503);
  fakes.clock.setTime(FIRST_SEND_TIME);
  await services.reportDelivery.sendDueReports();
  stopServices();
  fakes.clock.advanceMinutes(24 * 60);
  return fakes;
}

test("a tap on the overdue notification opens Report schedule from a cold start", async () => {
  const fakes = await createOverdueDevice({ hasNotificationPermission: true });
  fakes.notifications.emitTap(fakes.notifications.getDelivered()[0]);

  await renderApp({ fakes });

  expect(await screen.findByText("Dec 13 – 19, 2026 is waiting to be sent")).toBeVisible();
});

test("without notification permission, an overdue report is a banner on Today", async () => {
  const fakes = await createOverdueDevice({ hasNotificationPermission: false });
  const { getPathname } = await renderApp({ fakes });

  await pressButton("Review and send");

  await waitFor(() => expect(getPathname()).toBe("/schedule"));
});
