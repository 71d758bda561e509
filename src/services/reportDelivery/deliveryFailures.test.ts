import {
  createDueDevice,
  getErrors,
  getSentPeriod,
  getSubjects,
  relaunch,
} from "../../../dev/testing/createScheduledDevice";
import { prepareLaunch } from "../../../dev/testing/prepareLaunch";
import { FIRST_SUBJECT, WEEKLY_SCHEDULE } from "../../../dev/testing/reportSchedule";
import { SCHEDULED_REPORT_ID } from "../../domain/schedule/outbox";
import { getMonthDocument } from "../../storage/documents";

const DAY_MINUTES = 24 * 60;

function throwStorageError() {
  throw new Error("storage is unavailable");
}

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

test("a report waits for an interrupted restore to finish", async () => {
  const { api, delivery, services } = await createDueDevice();
  await services.backup.setRestoring(true);
  await delivery.sendDueReports();
  expect([api.sentMails, getErrors(delivery)]).toEqual([[], ["syncIncomplete"]]);

  await services.backup.setRestoring(false);
  await delivery.sendDueReports();

  expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
});

describe("while iCloud is not responding", () => {
  async function createWaitingDevice() {
    const device = await createDueDevice();
    device.fakes.sync.signIn();
    await device.services.sync.synchronize();
    device.fakes.sync.failure = { code: "serviceUnavailable" };
    await device.fakes.backgroundTask.run();
    return device;
  }

  test("a scheduled report waits for the other devices' edits", async () => {
    const { api, delivery } = await createWaitingDevice();
    expect([api.sentMails, getErrors(delivery)]).toEqual([[], ["syncUnavailable"]]);
  });

  test("the user can send it at once", async () => {
    const { api, delivery } = await createWaitingDevice();
    await delivery.retryReport(SCHEDULED_REPORT_ID);
    expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
  });

  test("it is sent after 24 hours", async () => {
    const { api, fakes } = await createWaitingDevice();
    fakes.clock.advanceMinutes(DAY_MINUTES);
    await fakes.backgroundTask.run();
    expect(getSubjects(api)).toEqual([FIRST_SUBJECT]);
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
