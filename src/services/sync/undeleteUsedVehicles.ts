import { findMonthOfKey, PROFILE_DOCUMENT } from "../../storage/documents";
import type { Ledger } from "../ledger/Ledger";

/**
 * Undeletes a vehicle that one device deleted in a merge while another logged days for it, so that no
 * day is left without its vehicle. `changedKeys` are the documents that a merge has changed.
 */
export async function undeleteUsedVehicles(
  ledger: Ledger,
  changedKeys: Set<string>,
): Promise<void> {
  const { records } = await ledger.repository.readForWrite(PROFILE_DOCUMENT);
  if (!records.vehicles.some((vehicle) => vehicle.isDeleted)) return;
  const months = changedKeys.has(PROFILE_DOCUMENT.key)
    ? await ledger.listMonths()
    : [...changedKeys].flatMap((key) => findMonthOfKey(key) ?? []);
  const { days } = await ledger.loadMonths(months);
  const usedIds = new Set(days.map((day) => day.vehicleId));
  await ledger.updateProfile((profile) => ({
    vehicles: profile.records.vehicles
      .filter(({ id, isDeleted }) => isDeleted && usedIds.has(id))
      .map((vehicle) => ({ ...vehicle, isDeleted: false })),
  }));
}
