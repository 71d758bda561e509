/** Matches are ranked by the sum of the costs of what had to be assumed. A perfect match costs 0. */
export const COSTS = {
  // The query.
  unusualHouseNumber: 0.3,
  laterHouseNumber: 0.3,
  respelledWord: 0.9,

  // The street's name.
  movedDirectional: 0.2,
  letterForWord: 0.3,
  partOmittedInQuery: 0.5,
  partOmittedInData: 0.8,
  unfinishedName: 1,
  mistypedName: 1,

  // The locality.
  secondaryCityName: 0.45,
  unknownCityWithPostcode: 0.6,
  inexactCity: 1,
  otherInferredPostcode: 0.2,
  otherPostcode: 0.6,
  maxPostcodeDistance: 2.4,
  maxProximityDistance: 4,

  // The precision of the position.
  interpolated: 0.4,
  street: 2,
} as const;

/** A match that costs this much more than the best is not shown. */
export const MAX_COST_SPREAD = 2.5;
