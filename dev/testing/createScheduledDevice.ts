import { createLocationFromPlace } from "../../src/domain/location";
import type { Services } from "../../src/services/createServices";
import type { FakeApiControls } from "../api/FakeApiControls";
import type { FakeAdapters } from "../createFakeAdapters";
import { CAR_ID, createSamplePlace } from "../scenarios/sampleProfile";
import { createTestServices } from "./createTestServices";
import { FIRST_SEND_TIME, WEEKLY_SCHEDULE } from "./reportSchedule";

export async function addStops(
  { stops, legResolver }: Services,
  vehicleId: string,
  landmarkIds: Parameters<typeof createSamplePlace>[0][],
  date = "2026-12-15",
): Promise<void> {
  for (const landmarkId of landmarkIds) {
    const location = createLocationFromPlace(createSamplePlace(landmarkId));
    await stops.add({ date, vehicleId, location });
  }
  await legResolver.resolvePendingLegs();
}

/** A subscriber with one leg on 2026-12-15 and a weekly schedule that is not due yet. */
export async function createScheduledDevice() {
  const device = await createTestServices({ scenario: "empty-subscriber" });
  await addStops(device.services, CAR_ID, ["office", "bank"]);
  await device.services.reportDelivery.saveSchedule(WEEKLY_SCHEDULE);
  await device.services.reportDelivery.sendDueReports();
  return { ...device, delivery: device.services.reportDelivery };
}

export async function createDueDevice() {
  const device = await createScheduledDevice();
  device.fakes.clock.setTime(FIRST_SEND_TIME);
  return device;
}

/** Resolves after the launch has attempted what is due. */
export async function relaunch(fakes: FakeAdapters): Promise<Services> {
  const { services } = await createTestServices({ fakes });
  await services.reportDelivery.sendDueReports();
  return services;
}

export function getSubjects(api: FakeApiControls): string[] {
  return api.sentMails.map((mail) => mail.subject);
}

export function getErrors(delivery: Services["reportDelivery"]) {
  return delivery.outbox.store.getState().outbox.map((report) => report.lastError);
}

export function getSentPeriod({ ledger }: Services) {
  return ledger.store.getState().profile.sentPeriod;
}
