import { compareText } from "./records/merge";
import type {
  PlaceRecord,
  ProfileRecords,
  ReportSchedule,
  SentPeriod,
  VehicleRecord,
} from "./records/profile";

export type Vehicle = VehicleRecord & { isDefault: boolean };
export type Place = PlaceRecord & { isHome: boolean };

/** Everything in the ledger that belongs to no date. */
export interface Profile {
  records: ProfileRecords;
  /** Oldest first, archived ones included. Empty until onboarding is done. */
  vehicles: Vehicle[];
  /** Oldest first. */
  places: Place[];
  /** Null selects the IRS table. */
  customRateMills: number | null;
  reportSchedule: ReportSchedule | null;
  sentPeriod: SentPeriod | null;
}

function listLiveRecords<T extends VehicleRecord | PlaceRecord>(records: T[]): T[] {
  return records
    .filter((record) => !record.isDeleted)
    .sort((a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id));
}

export function deriveProfile(records: ProfileRecords): Profile {
  const getSelectedId = (selectionId: "defaultVehicle" | "home") =>
    records.selections.find(({ id }) => id === selectionId)?.selectedId;

  const vehicles = listLiveRecords(records.vehicles);
  // A merge can archive the selected vehicle, or every vehicle. There is still one default.
  const activeVehicles = vehicles.filter((vehicle) => !vehicle.archived);
  const defaultVehicle =
    activeVehicles.find(({ id }) => id === getSelectedId("defaultVehicle")) ??
    activeVehicles[0] ??
    vehicles[0];

  return {
    records,
    vehicles: vehicles.map((vehicle) => ({
      ...vehicle,
      isDefault: vehicle === defaultVehicle,
      archived: vehicle.archived && vehicle !== defaultVehicle,
    })),
    places: listLiveRecords(records.places).map((place) => ({
      ...place,
      isHome: place.id === getSelectedId("home"),
    })),
    customRateMills: records.rateSettings[0]?.customRateMills ?? null,
    reportSchedule: records.reportSchedules[0] ?? null,
    sentPeriod: records.sentPeriods[0] ?? null,
  };
}

export function findDefaultVehicle(profile: Profile): Vehicle | undefined {
  return profile.vehicles.find((vehicle) => vehicle.isDefault);
}

export function findHome(profile: Profile): Place | undefined {
  return profile.places.find((place) => place.isHome);
}

/**
 * Whether home is the main place of business in `year`. An answer holds for later years until the
 * user gives another. Null when there is none for `year` or before.
 */
export function getHomeOfficeAnswer(profile: Profile, year: number): boolean | null {
  const answers = profile.records.homeOfficeAnswers
    .filter(({ id }) => Number(id) <= year)
    .sort((a, b) => compareText(a.id, b.id));
  return answers.at(-1)?.isMainPlaceOfBusiness ?? null;
}

/** After a lapse only the default vehicle is editable. */
export function isVehicleEditable(
  vehicle: Vehicle,
  allowances: { isSubscriber: boolean },
): boolean {
  return allowances.isSubscriber || vehicle.isDefault;
}
