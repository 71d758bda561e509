import { LedgerError, requireFound } from "../../domain/LedgerError";
import type { Place, Profile } from "../../domain/profile";
import type { PlaceRecord } from "../../domain/records/profile";
import type { Adapters } from "../../platform/adapters";
import type { SubscriptionService } from "../subscription/SubscriptionService";
import type { Ledger } from "./Ledger";

type PlaceEdit = Partial<
  Pick<
    PlaceRecord,
    | "name"
    | "address"
    | "lat"
    | "lon"
    | "isLocationApproximate"
    | "reminderOn"
    | "defaultNote"
    | "defaultTag"
  >
>;
export type NewPlace = PlaceEdit & Pick<PlaceRecord, "name" | "address" | "lat" | "lon">;

function getPlaceRecord(profile: Profile, placeId: string): PlaceRecord {
  return requireFound(
    profile.records.places.find(({ id, isDeleted }) => id === placeId && !isDeleted),
    `place ${placeId}`,
  );
}

function getPlace(profile: Profile, placeId: string): Place {
  return requireFound(
    profile.places.find(({ id }) => id === placeId),
    `place ${placeId}`,
  );
}

/** No method changes a logged day. `BulkEditService` does that when the user asks. */
export class PlaceService {
  constructor(
    private readonly ledger: Ledger,
    private readonly subscription: SubscriptionService,
    private readonly adapters: Pick<Adapters, "clock" | "createId">,
  ) {}

  canAdd(): boolean {
    return (
      this.ledger.store.getState().profile.places.length <
      this.subscription.getAllowances().maxPlaceCount
    );
  }

  /** Rejects with `limitReached` at the free tier's cap. Pass `id` when a stop already refers to the place. */
  async add({
    id = this.adapters.createId(),
    name,
    address,
    lat,
    lon,
    isLocationApproximate = false,
    reminderOn = false,
    defaultNote = "",
    defaultTag = "business",
  }: NewPlace & { id?: string }): Promise<Place> {
    const createdAt = this.adapters.clock.getTimestamp();
    const profile = await this.ledger.updateProfile(({ places }) => {
      if (!this.canAdd())
        throw new LedgerError(
          "limitReached",
          `cannot add a place to ${places.length} on the free tier`,
        );
      return {
        places: [
          {
            id,
            name,
            address,
            lat,
            lon,
            isLocationApproximate,
            reminderOn,
            defaultNote,
            defaultTag,
            createdAt,
            isDeleted: false,
          },
        ],
      };
    });
    return getPlace(profile, id);
  }

  async edit(placeId: string, edit: PlaceEdit): Promise<Place> {
    const profile = await this.ledger.updateProfile((current) => ({
      places: [{ ...getPlaceRecord(current, placeId), ...edit }],
    }));
    return getPlace(profile, placeId);
  }

  async delete(placeId: string): Promise<void> {
    await this.ledger.updateProfile((profile) => ({
      places: [{ ...getPlaceRecord(profile, placeId), isDeleted: true }],
    }));
  }

  /** Null leaves no place marked as Home. */
  async setHome(placeId: string | null): Promise<void> {
    await this.ledger.updateProfile(() => ({ selections: [{ id: "home", selectedId: placeId }] }));
  }

  async setHomeOfficeAnswer(year: number, isMainPlaceOfBusiness: boolean): Promise<void> {
    await this.ledger.updateProfile(() => ({
      homeOfficeAnswers: [{ id: String(year), isMainPlaceOfBusiness }],
    }));
  }
}
