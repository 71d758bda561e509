import { findDay } from "../day";
import { groupBy } from "../groupBy";
import { getLocationKey } from "../location";
import type { Profile } from "../profile";
import type { ProfileChanges, VehicleRecord } from "../records/profile";
import type { MonthEdit } from "./context";
import { moveDay } from "./dayEdits";

/** Each vehicle of `sourceIds` may be the same vehicle as one of `targetIds`. */
export interface VehicleQuestion {
  sourceIds: string[];
  targetIds: string[];
}

function listLiveIds(vehicles: VehicleRecord[]): string[] {
  return vehicles.filter((vehicle) => !vehicle.isDeleted).map(({ id }) => id);
}

/** Null unless the two logs were started separately, which is when they share no vehicle. */
export function createVehicleQuestion(
  sourceVehicles: VehicleRecord[],
  targetVehicles: VehicleRecord[],
): VehicleQuestion | null {
  if (sourceVehicles.some(({ id }) => targetVehicles.some((target) => target.id === id)))
    return null;
  const [sourceIds, targetIds] = [listLiveIds(sourceVehicles), listLiveIds(targetVehicles)];
  return sourceIds.length > 0 && targetIds.length > 0 ? { sourceIds, targetIds } : null;
}

/** A question is stored just before the merge that brings its vehicles, which a crash can prevent. */
export function isAnswerable(
  question: VehicleQuestion | null,
  vehicles: VehicleRecord[],
): question is VehicleQuestion {
  if (!question) return false;
  const ids = [...question.sourceIds, ...question.targetIds];
  return ids.every((id) => vehicles.some((vehicle) => vehicle.id === id));
}

/** Moves the month's days of one vehicle to another, and flags those that join an existing day. */
export function createVehicleMergeEdit(sourceId: string, targetId: string): MonthEdit {
  return (month) => {
    const sourceDays = month.days.filter((day) => day.vehicleId === sourceId);
    const moves = sourceDays.map((day) => moveDay(month, day, targetId));
    return {
      days: moves.flatMap((move) => move.days ?? []),
      stops: moves.flatMap((move) => move.stops ?? []),
      legRoutes: moves.flatMap((move) => move.legRoutes ?? []),
      legDetails: moves.flatMap((move) => move.legDetails ?? []),
      mergeFlags: sourceDays.flatMap(({ date }) => {
        const targetDay = findDay(month.days, { date, vehicleId: targetId });
        return targetDay ? [{ id: targetDay.id, isRaised: true }] : [];
      }),
    };
  };
}

/** Deletes `source`. `target` takes the details and odometer readings that it lacks. */
export function mergeVehicleRecords(
  { records, vehicles }: Profile,
  source: VehicleRecord,
  target: VehicleRecord,
): ProfileChanges {
  const readings = records.odometerReadings.filter(({ readingTenths }) => readingTenths !== null);
  const isSourceDefault = vehicles.some(({ id, isDefault }) => id === source.id && isDefault);
  return {
    vehicles: [
      { ...source, isDeleted: true },
      {
        ...target,
        archived: source.archived && target.archived,
        plateNote: target.plateNote || source.plateNote,
        placedInServiceDate: target.placedInServiceDate ?? source.placedInServiceDate,
      },
    ],
    odometerReadings: readings
      .filter(({ vehicleId }) => vehicleId === source.id)
      .map((reading) => ({
        ...reading,
        id: reading.id.replace(source.id, target.id),
        vehicleId: target.id,
      }))
      .filter(({ id }) => !readings.some((reading) => reading.id === id)),
    selections: isSourceDefault ? [{ id: "defaultVehicle", selectedId: target.id }] : [],
  };
}

/** Of the places with one name and location, keeps the oldest. */
export function mergeDuplicatePlaces({ places, records }: Profile): ProfileChanges {
  const groups = [
    ...groupBy(places, (place) => `${getLocationKey(place)} ${place.name.toLowerCase()}`).values(),
  ];
  const duplicateIds = groups.flatMap((group) => group.slice(1).map(({ id }) => id));
  const newHome = groups.find((group) => group.slice(1).some((place) => place.isHome))?.[0];
  return {
    places: records.places
      .filter(({ id }) => duplicateIds.includes(id))
      .map((place) => ({ ...place, isDeleted: true })),
    selections: newHome ? [{ id: "home", selectedId: newHome.id }] : [],
  };
}
