import type { Street } from "../AddressIndex";
import { getDistanceM } from "../geometry";
import { getCityKey, isPostalCity, listCityPostalAreas, POSTAL_AREAS } from "../postalData";
import type { Locality } from "../query/parseLocality";
import { COSTS } from "./costs";

export interface LocalityComparison {
  /** The city to show: the one that the query names, if the street has several. */
  city: string;
  cost: number;
}

export interface LocalityContext {
  /** A typed city key to the keys that it may be a typo or the start of. */
  cityCorrections: Map<string, string[]>;
  allowsUnfinishedCity: boolean;
}

/** A ZIP code outweighs a city name that the street lacks, unless that city is farther than this. */
const MAX_CITY_DISTANCE_M = 30_000;
/** How far from the center of a ZIP code, typed without a city, a street with another one may be. */
const MAX_POSTCODE_DISTANCE_M = { stated: 3_000, inferred: 20_000 };
const POSTCODE_DISTANCE_PER_COST_M = { stated: 4_000, inferred: 15_000 };

function compareCity(
  locality: Locality,
  street: Street,
  context: LocalityContext,
): LocalityComparison | null {
  const { cityKey } = locality;
  const exact = street.cities.find(({ key }) => key === cityKey);
  if (exact) {
    return { city: exact.name, cost: exact === street.cities[0] ? 0 : COSTS.secondaryCityName };
  }
  const mayBeUnfinished =
    context.allowsUnfinishedCity && locality.endsInCity && locality.isCityDistinct;
  // "Miami" is a city of its own, not the start of "Miami Beach".
  if (isPostalCity(cityKey, [street.state])) return null;
  const inexact = street.cities.find(
    ({ key }) =>
      context.cityCorrections.get(cityKey)?.includes(key) ||
      (mayBeUnfinished && key.startsWith(cityKey)),
  );
  return inexact ? { city: inexact.name, cost: COSTS.inexactCity } : null;
}

function isDistantCity(cityKey: string, street: Street): boolean {
  const areas = listCityPostalAreas(cityKey, [street.state]);
  return (
    areas.length > 0 && areas.every((area) => getDistanceM(area, street) > MAX_CITY_DISTANCE_M)
  );
}

/** The cost of a typed ZIP code that is not the street's, or null if it rules the street out. */
function getOtherPostcodeCost(
  postcode: string,
  street: Street,
  isCityMatched: boolean,
): number | null {
  const origin = street.isPostcodeInferred ? "inferred" : "stated";
  const area = POSTAL_AREAS.get(postcode);
  const distanceM = area ? getDistanceM(area, street) : Infinity;
  if (!isCityMatched) {
    const postalCityKey = area && getCityKey(area.city);
    const isInPostalCity = street.cities.some(({ key }) => key === postalCityKey);
    if (!isInPostalCity || distanceM > MAX_POSTCODE_DISTANCE_M[origin]) return null;
  }
  const baseCost = street.isPostcodeInferred ? COSTS.otherInferredPostcode : COSTS.otherPostcode;
  return (
    baseCost + Math.min(distanceM / POSTCODE_DISTANCE_PER_COST_M[origin], COSTS.maxPostcodeDistance)
  );
}

/** Returns null if `street` is not in `locality`. */
export function compareLocality(
  locality: Locality,
  street: Street,
  context: LocalityContext,
): LocalityComparison | null {
  const { cityKey, states, postcode } = locality;
  if (states.length > 0 && !states.includes(street.state)) return null;

  const primaryCity = street.cities[0]?.name ?? "";
  const match = cityKey ? compareCity(locality, street, context) : { city: primaryCity, cost: 0 };
  if (!match) {
    const isOutweighed =
      postcode === street.postcode && locality.isCityDistinct && !isDistantCity(cityKey, street);
    return isOutweighed ? { city: primaryCity, cost: COSTS.unknownCityWithPostcode } : null;
  }
  if (postcode === null || postcode === street.postcode) return match;
  const postcodeCost = getOtherPostcodeCost(postcode, street, cityKey !== "");
  return postcodeCost === null ? null : { ...match, cost: match.cost + postcodeCost };
}
