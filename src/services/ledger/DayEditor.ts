import { getMonthKey } from "../../domain/dates";
import type { DayKey, Month } from "../../domain/day";
import type { MonthEdit } from "../../domain/edits/context";
import { LedgerError, requireFound } from "../../domain/LedgerError";
import { isVehicleEditable, type Profile } from "../../domain/profile";
import type { SubscriptionService } from "../subscription/SubscriptionService";
import type { Ledger } from "./Ledger";

/** Applies a user's edit to a day, unless a lapsed subscription has made its vehicle read-only. */
export class DayEditor {
  constructor(
    private readonly ledger: Ledger,
    private readonly subscription: SubscriptionService,
  ) {}

  /** Resolves to the month before the edit. */
  update({ date, vehicleId }: DayKey, edit: MonthEdit): Promise<Month> {
    return this.ledger.updateMonth(getMonthKey(date), (month, context) => {
      this.assertEditable(context.profile, vehicleId);
      return edit(month, context);
    });
  }

  assertEditable(profile: Profile, vehicleId: string): void {
    const vehicle = requireFound(
      profile.vehicles.find(({ id }) => id === vehicleId),
      `vehicle ${vehicleId}`,
    );
    if (!isVehicleEditable(vehicle, this.subscription.getAllowances())) {
      throw new LedgerError("readOnly", `vehicle ${vehicleId} is read-only without a subscription`);
    }
  }
}
