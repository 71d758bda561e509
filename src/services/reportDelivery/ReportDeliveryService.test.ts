import { CAR_ID, createSamplePlace, VAN_ID } from "../../../dev/scenarios/sampleProfile";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { prepareLaunch } from "../../../dev/testing/prepareLaunch";
import {
  FIRST_SEND_TIME,
  FIRST_SUBJECT,
  WEEKLY_SCHEDULE,
} from "../../../dev/testing/reportSchedule";
import { createLocationFromPlace } from "../../domain/location";
import { getMonthDocument } from "../../storage/documents";

const FIRST_PERIOD = { startDate: "2026-12-13", endDate: "2026-12-19" };
const REQUEST = { period: FIRST_PERIOD, vehicleId: null, recipients: ["sam@example.com"] };
const DAY_MINUTES = 24 * 60;

async function addStops({ stops, legResolver }, vehicleId, landmarkIds, date = "2026-12-15") {
  for (const landmarkId of landmarkIds) {
    await stops.add({
      date,
      vehicleId,
      location: createLocationFromPlace(createSamplePlace(landmarkId)),
    });
  }
  await legResolver.resolvePendingLegs();
}

/** A subscriber with one leg on 2026-12-15 and a weekly schedule that is not due yet. */
async function createScheduledDevice() {
  const device = await createTestServices({ scenario: "empty-subscriber" });
  await addStops(device.services, CAR_ID, ["office", "bank"]);
  await device.services.reportDelivery.saveSchedule(WEEKLY_SCHEDULE);
  await device.services.reportDelivery.sendDueReports();
  return { ...device, delivery: device.services.reportDelivery };
}

async function createDueDevice() {
  const device = await createScheduledDevice();
  device.fakes.clock.setTime(FIRST_SEND_TIME);
  return device;
}

async function relaunch(fakes) {
  const { services } = await createTestServices({ fakes });
  await services.reportDelivery.sendDueReports();
  return services;
}

const getSubjects = (api) => api.sentMails.map((mail) => mail.subject);
const getErrors = (delivery) =>
  delivery.outbox.store.getState().outbox.map((report) => report.lastError);
const getSentPeriod = (services) => services.ledger.store.getState().profile.sentPeriod;

function throwStorageError() {
  throw new Error("storage is unavailable");
}

describe("a scheduled report", () => {
  test("is not sent before its send time", async () => {
    const { api, fakes } = await createScheduledDevice();
    fakes.clock.setTime("2026-12-21T07:59:00-06:00");

    await fakes.backgroundTask.run();

    expect(api.sentMails).toEqual([]);
  });

  test("is sent by the background task with no screen mounted", async () => {
    const { api, fakes, stopServices } = await createDueDevice();
    stopServices();
    const { services } = await prepareLaunch({ fakes });

    await fakes.backgroundTask.run();

    expect(api.sentMails).toEqual([
      {
        recipients: ["pat@example.com"],
        subject: FIRST_SUBJECT,
        csv: expect.stringContaining("2026-12-15"),
      },
    ]);
    expect(getSentPeriod(services).lastSentPeriodEnd).toBe("2026-12-19");
  });

  test("is sent once when the background task and a launch run together", async () => {
    const { api, fakes } = await createDueDevice();
    const { services } = await createTestServices({ fakes });

    fakes.appLifecycle.emitForeground();
    await Promise.all([fakes.backgroundTask.run(), services.reportDelivery.sendDueReports()]);

    expect(api.getRequestBodies("/reports/send")).toHaveLength(1);
  });

  test("is not sent again after a relaunch", async () => {
    const { api, fakes } = await createDueDevice();
    await fakes.backgroundTask.run();

    await relaunch(fakes);

    expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
  });

  test("covers missed periods and all vehicles in one mail", async () => {
    const { api, fakes, services } = await createScheduledDevice();
    fakes.clock.setTime("2027-01-05T09:00:00-06:00");
    await addStops(services, VAN_ID, ["office", "bank"], "2027-01-02");

    await fakes.backgroundTask.run();

    expect(getSubjects(api)).toEqual(["Mileage report: 2026-12-13 to 2027-01-02"]);
    expect(api.sentMails[0].csv).toMatch(/Subaru Outback[^]*Ford Transit/);
  });

  test("resolves pending legs before it is sent", async () => {
    const { api, fakes, services } = await createScheduledDevice();
    api.setFailure("/routes", 503);
    await addStops(services, CAR_ID, ["signShop"]);
    api.setFailure("/routes", null);
    fakes.clock.setTime(FIRST_SEND_TIME);

    await fakes.backgroundTask.run();

    expect(api.sentMails[0].csv.match(/,6\.2,business,/g)).toHaveLength(2);
  });

  test("is dropped from the outbox when another device has sent its period", async () => {
    const { api, delivery, fakes, services } = await createDueDevice();
    api.setFailure("/reports/send", 503);
    await fakes.backgroundTask.run();
    api.setFailure("/reports/send", null);

    await services.ledger.updateProfile(() => ({
      sentPeriods: [
        {
          id: "sentPeriod",
          lastSentPeriodEnd: "2026-12-19",
          lastSentAt: Date.parse(FIRST_SEND_TIME),
        },
      ],
    }));
    await delivery.sendDueReports();

    expect([api.sentMails, getErrors(delivery)]).toEqual([[], []]);
  });

  test("pauses during a lapse and catches up after a renewal", async () => {
    const { api, delivery, fakes, services } = await createDueDevice();
    fakes.billing.state = "lapsed";
    await fakes.backgroundTask.run();
    expect([api.sentMails, fakes.notifications.requests.size]).toEqual([[], 0]);

    fakes.billing.state = "subscriber";
    await services.subscription.refresh();
    await delivery.sendDueReports();

    expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
  });

  test("disables the background task and its notification when turned off", async () => {
    const { delivery, fakes } = await createScheduledDevice();

    await delivery.saveSchedule({ ...WEEKLY_SCHEDULE, enabled: false });
    await delivery.sendDueReports();

    expect([fakes.backgroundTask.isEnabled, fakes.notifications.requests.size]).toEqual([false, 0]);
  });
});

describe("a failed attempt", () => {
  test.each([503, 429, "disconnect"])("is retried at the next launch after %s", async (failure) => {
    const { api, delivery, fakes } = await createDueDevice();
    api.setFailure("/reports/send", failure);
    await fakes.backgroundTask.run();
    expect(getErrors(delivery)).toEqual(["unavailable"]);

    api.setFailure("/reports/send", null);
    await relaunch(fakes);

    expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
  });

  test("is not repeated after a 4xx", async () => {
    const { api, fakes } = await createDueDevice();
    api.setFailure("/reports/send", 413);
    await fakes.backgroundTask.run();

    const { reportDelivery } = await relaunch(fakes);

    expect(getErrors(reportDelivery)).toEqual(["tooLarge"]);
    expect(api.getRequestBodies("/reports/send")).toHaveLength(1);
  });

  test("is repeated after a 4xx once the recipients change", async () => {
    const { api, delivery, fakes } = await createDueDevice();
    api.setFailure("/reports/send", 422);
    await fakes.backgroundTask.run();
    api.setFailure("/reports/send", null);

    await delivery.saveSchedule({ ...WEEKLY_SCHEDULE, recipients: ["sam@example.com"] });
    await delivery.sendDueReports();

    expect(api.sentMails).toMatchObject([
      { recipients: ["sam@example.com"], subject: FIRST_SUBJECT },
    ]);
  });
});

describe("the overdue notification", () => {
  test("appears after 24 hours in the queue without the app running", async () => {
    const { api, fakes } = await createDueDevice();
    fakes.clock.advanceMinutes(180);
    api.setFailure("/reports/send", 503);
    await fakes.backgroundTask.run();

    fakes.clock.advanceMinutes(DAY_MINUTES - 1);
    expect(fakes.notifications.getDelivered()).toEqual([]);
    fakes.clock.advanceMinutes(1);
    expect(fakes.notifications.getDelivered()).toMatchObject([{ data: { type: "overdueReport" } }]);
  });

  test("appears when the app never ran at the send time", async () => {
    const { fakes } = await createDueDevice();

    fakes.clock.advanceMinutes(DAY_MINUTES);

    expect(fakes.notifications.getDelivered()).toHaveLength(1);
  });

  test("is cancelled by a successful retry", async () => {
    const { api, fakes } = await createDueDevice();
    api.setFailure("/reports/send", 503);
    await fakes.backgroundTask.run();
    api.setFailure("/reports/send", null);
    await fakes.backgroundTask.run();

    fakes.clock.advanceMinutes(2 * DAY_MINUTES);

    expect(fakes.notifications.getDelivered()).toEqual([]);
  });
});

describe("unusable storage", () => {
  const DECEMBER_KEY = getMonthDocument("2026-12").key;

  test("delays the report while nothing can be read, as on a locked phone", async () => {
    const { api, fakes, stopServices } = await createDueDevice();
    stopServices();
    await prepareLaunch({ fakes });
    fakes.storage.beforeRead = throwStorageError;
    await fakes.backgroundTask.run();
    expect([api.sentMails, fakes.backgroundTask.isEnabled]).toEqual([[], true]);

    fakes.storage.beforeRead = () => {};
    await fakes.backgroundTask.run();

    expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
  });

  test("queues a report whose month is unreadable, without sending it or marking it sent", async () => {
    const { api, fakes } = await createDueDevice();
    fakes.storage.beforeRead = (key) => key === DECEMBER_KEY && throwStorageError();

    const services = await relaunch(fakes);

    expect(getErrors(services.reportDelivery)).toEqual(["unreadableLog"]);
    expect([api.sentMails, getSentPeriod(services)]).toEqual([[], null]);
  });

  test("fails a report whose month is damaged, without sending it or marking it sent", async () => {
    const { api, fakes } = await createDueDevice();
    fakes.storage.items.set(DECEMBER_KEY, "{");

    const services = await relaunch(fakes);

    expect(getErrors(services.reportDelivery)).toEqual(["damagedLog"]);
    expect([api.sentMails, getSentPeriod(services)]).toEqual([[], null]);
  });

  test("does not repeat a mail whose success could not be stored", async () => {
    const { api, delivery, fakes } = await createDueDevice();
    fakes.storage.beforeWrite = () => api.sentMails.length > 0 && throwStorageError();
    await delivery.sendDueReports();
    await delivery.sendDueReports();

    fakes.storage.beforeWrite = () => {};
    await delivery.sendDueReports();
    await relaunch(fakes);

    expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
  });
});

describe("Email now", () => {
  test("sends the chosen vehicle only, and leaves the schedule unsent", async () => {
    const { api, delivery, services } = await createScheduledDevice();
    await addStops(services, VAN_ID, ["office", "bank"]);

    expect(await delivery.sendReport({ ...REQUEST, vehicleId: VAN_ID })).toBeNull();

    expect(api.sentMails[0].csv).toContain("Ford Transit");
    expect(api.sentMails[0].csv).not.toContain("Subaru Outback");
    expect(getSentPeriod(services)).toBeNull();
  });

  test("queues one report for repeated offline requests and sends it after a relaunch", async () => {
    const { api, delivery, fakes } = await createScheduledDevice();
    fakes.network.setConnected(false);
    await delivery.sendReport(REQUEST);
    expect(await delivery.sendReport(REQUEST)).toBe("offline");

    fakes.network.isOnline = true;
    await relaunch(fakes);

    expect(api.sentMails).toMatchObject([{ recipients: ["sam@example.com"] }]);
  });
});

test("findEditedPeriod returns a sent period only between an edit and its resend", async () => {
  const { delivery, fakes, services } = await createDueDevice();
  await fakes.backgroundTask.run();
  expect(await delivery.findEditedPeriod()).toBeNull();

  await addStops(services, CAR_ID, ["signShop"]);
  expect(await delivery.findEditedPeriod()).toEqual(FIRST_PERIOD);

  await delivery.sendScheduledReport(FIRST_PERIOD);
  expect(await delivery.findEditedPeriod()).toBeNull();
});

test("clearDeviceState removes the outbox, the notifications and the background task", async () => {
  const { api, delivery, fakes } = await createDueDevice();
  api.setFailure("/reports/send", 503);
  await fakes.backgroundTask.run();

  await delivery.clearDeviceState();

  expect(getErrors(delivery)).toEqual([]);
  expect(fakes.storage.items.has("reportDelivery")).toBe(false);
  expect([fakes.notifications.requests.size, fakes.backgroundTask.isEnabled]).toEqual([0, false]);
});
