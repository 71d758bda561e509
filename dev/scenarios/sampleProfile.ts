import {
  EMPTY_PROFILE_RECORDS,
  type PlaceRecord,
  type ProfileRecords,
  type VehicleRecord,
} from "../../src/domain/records/profile";
import { getLandmark, type LandmarkId } from "../fairhaven/fixedAnswers";

export const CAR_ID = "vehicle-car";
export const VAN_ID = "vehicle-van";

const CREATED_AT = Date.parse("2018-01-01");
export const SAMPLE_VERSION = { modifiedAt: CREATED_AT, deviceId: "sample-device", revision: 1 };

export const SAMPLE_PURPOSES: Record<LandmarkId, string> = {
  home: "",
  office: "Team meeting",
  titleCompany: "Closing",
  signShop: "Pick up yard signs",
  bank: "Deposit earnest money",
  hardwareStore: "Staging supplies",
  client: "Listing appointment",
  school: "",
};

const PLACE_NAMES: Partial<Record<LandmarkId, string>> = {
  office: "Office",
  titleCompany: "Title company",
  signShop: "Sign shop",
};

export function getPlaceId(landmarkId: LandmarkId): string {
  return `place-${landmarkId}`;
}

export function createSamplePlace(landmarkId: LandmarkId, index = 0): PlaceRecord {
  const { name, label, lat, lon } = getLandmark(landmarkId);
  return {
    ...SAMPLE_VERSION,
    id: getPlaceId(landmarkId),
    name: PLACE_NAMES[landmarkId] ?? name,
    address: label,
    lat,
    lon,
    isLocationApproximate: false,
    reminderOn: false,
    defaultNote: SAMPLE_PURPOSES[landmarkId],
    defaultTag: "business",
    createdAt: CREATED_AT + index,
    isDeleted: false,
  };
}

function createSampleVehicle(
  [id, name, plateNote]: [string, string, string],
  index: number,
): VehicleRecord {
  return {
    ...SAMPLE_VERSION,
    id,
    name,
    plateNote,
    archived: false,
    placedInServiceDate: null,
    createdAt: CREATED_AT + index,
    isDeleted: false,
  };
}

const VEHICLES: [string, string, string][] = [
  [CAR_ID, "Subaru Outback", ""],
  [VAN_ID, "Ford Transit", "KS 482 LMX"],
];

/** With places, the first is Home and driving from or to it is commuting. */
export function createSampleProfile(
  vehicleCount: number,
  landmarkIds: LandmarkId[],
): ProfileRecords {
  const hasHome = landmarkIds.includes("home");
  return {
    ...EMPTY_PROFILE_RECORDS,
    vehicles: VEHICLES.slice(0, vehicleCount).map(createSampleVehicle),
    places: landmarkIds.map(createSamplePlace),
    selections: hasHome ? [{ ...SAMPLE_VERSION, id: "home", selectedId: getPlaceId("home") }] : [],
    homeOfficeAnswers: hasHome
      ? [{ ...SAMPLE_VERSION, id: "2018", isMainPlaceOfBusiness: false }]
      : [],
  };
}
