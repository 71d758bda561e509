import { CAR_ID, VAN_ID } from "../../../dev/scenarios/sampleProfile";
import {
  addStops,
  createDueDevice,
  createScheduledDevice,
  getErrors,
  getSentPeriod,
  getSubjects,
  relaunch,
} from "../../../dev/testing/createScheduledDevice";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { prepareLaunch } from "../../../dev/testing/prepareLaunch";
import {
  FIRST_SEND_TIME,
  FIRST_SUBJECT,
  WEEKLY_SCHEDULE,
} from "../../../dev/testing/reportSchedule";
import { SimulatedDevice } from "../../../dev/testing/SimulatedDevice";

const FIRST_PERIOD = { startDate: "2026-12-13", endDate: "2026-12-19" };
const REQUEST = { period: FIRST_PERIOD, vehicleId: null, recipients: ["sam@example.com"] };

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

  test("resumes in the background after a renewal made outside the app", async () => {
    const { api, fakes } = await createDueDevice();
    fakes.billing.state = "lapsed";
    await fakes.backgroundTask.run();

    fakes.billing.state = "subscriber";
    await fakes.backgroundTask.run();

    expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
  });

  test("is not repeated by a second device after the background task sent it", async () => {
    const { api, fakes, services, stopServices } = await createDueDevice();
    stopServices();
    fakes.sync.signIn();
    await services.sync.synchronize();
    const second = await (
      await new SimulatedDevice("second", fakes.sync.cloud).launch()
    ).approveQuestion();
    second.fakes.clock.setTime(FIRST_SEND_TIME);

    await fakes.backgroundTask.run();
    await second.services.reportDelivery.sendDueReports();

    expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
    expect(getErrors(second.services.reportDelivery)).toEqual([]);
  });

  test("skips the periods that passed while it was off, also after a resend", async () => {
    const { api, delivery, fakes } = await createDueDevice();
    await fakes.backgroundTask.run();
    await delivery.saveSchedule({ ...WEEKLY_SCHEDULE, enabled: false });
    fakes.clock.setTime("2027-02-02T09:00:00-06:00");
    await delivery.saveSchedule(WEEKLY_SCHEDULE);

    await delivery.sendScheduledReport(FIRST_PERIOD);
    await delivery.sendDueReports();

    expect(getSubjects(api)).toEqual([FIRST_SUBJECT, FIRST_SUBJECT]);
  });

  test("disables the background task and its notification when turned off", async () => {
    const { delivery, fakes } = await createScheduledDevice();

    await delivery.saveSchedule({ ...WEEKLY_SCHEDULE, enabled: false });
    await delivery.sendDueReports();

    expect([fakes.backgroundTask.isEnabled, fakes.notifications.requests.size]).toEqual([false, 0]);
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

  test("fails a queued report whose vehicle was merged, instead of mailing it empty", async () => {
    const { api, delivery, services } = await createScheduledDevice();
    api.setFailure("/reports/send", 503);
    await delivery.sendReport({ ...REQUEST, vehicleId: CAR_ID });
    api.setFailure("/reports/send", null);

    await services.vehicleMerge.answer(CAR_ID, VAN_ID);
    await delivery.sendDueReports();

    expect([api.sentMails, getErrors(delivery)]).toEqual([[], ["vehicleMerged"]]);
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

describe("Delete all data", () => {
  test("removes the outbox, the notifications and the background task", async () => {
    const { api, delivery, fakes, services } = await createDueDevice();
    api.setFailure("/reports/send", 503);
    await fakes.backgroundTask.run();

    await services.erase.deleteAllData();

    expect(getErrors(delivery)).toEqual([]);
    expect(fakes.storage.items.has("reportDelivery")).toBe(false);
    expect([fakes.notifications.requests.size, fakes.backgroundTask.isEnabled]).toEqual([0, false]);
  });

  test("does not mail a queued report from the emptied log", async () => {
    const { api, delivery, services } = await createScheduledDevice();
    api.setFailure("/reports/send", 503);
    await delivery.sendReport(REQUEST);
    api.setFailure("/reports/send", null);

    await services.erase.deleteAllData();
    await delivery.sendDueReports();

    expect(api.sentMails).toEqual([]);
  });

  test("does not write the last sent period back into the log", async () => {
    const { delivery, fakes, services } = await createDueDevice();
    await fakes.backgroundTask.run();

    await services.erase.deleteAllData();
    await delivery.sendDueReports();

    expect(await services.ledger.repository.listDocumentKeys()).toEqual([]);
  });
});
