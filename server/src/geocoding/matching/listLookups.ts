import type { AddressIndex, NameLookup } from "../AddressIndex";
import { getCityKey, isPostalCity, POSTAL_AREAS } from "../postalData";
import type { Locality } from "../query/parseLocality";
import type { Interpretation } from "../query/parseQuery";
import {
  CITY_NAMES_SCOPE,
  getCityScope,
  getPostcodeScope,
  getStateScope,
  listNearbyCellScopes,
  NATION_SCOPE,
} from "../scopes";
import { isOneEditApart } from "../text/isOneEditApart";
import type { StreetName } from "../text/streetName";
import { MIN_INEXACT_LENGTH } from "./compareStreetNames";
import type { MatchContext } from "./selectCandidates";

const MAX_LOOKUP_COUNT = 400;
const MAX_SIMILARITY_LOOKUP_COUNT = 60;
const MIN_MISTYPED_CITY_LENGTH = 5;

export function listScopes(locality: Locality, context: MatchContext): string[] {
  const { cityKey, states, postcode } = locality;
  const cityKeys = cityKey ? [cityKey, ...(context.cityCorrections.get(cityKey) ?? [])] : [];
  if (postcode) {
    const postalCity = POSTAL_AREAS.get(postcode)?.city;
    if (!cityKey && postalCity) cityKeys.push(getCityKey(postalCity));
    return [getPostcodeScope(postcode), ...cityKeys.map(getCityScope)];
  }
  const mayBeUnfinished =
    context.allowsUnfinishedCity && locality.endsInCity && locality.isCityDistinct;
  if (cityKey && !mayBeUnfinished) return cityKeys.map(getCityScope);
  const wideScopes = states.length > 0 ? states.map(getStateScope) : [NATION_SCOPE];
  return [
    ...cityKeys.map(getCityScope),
    ...(context.proximity && !context.searchesNationwide
      ? listNearbyCellScopes(context.proximity)
      : wideScopes),
  ];
}

function removeDuplicates(lookups: NameLookup[], maxCount: number): NameLookup[] {
  const lookupsByKey = new Map(lookups.map((lookup) => [`${lookup.scope} ${lookup.name}`, lookup]));
  return [...lookupsByKey.values()].slice(0, maxCount);
}

function pairWithScopes(
  names: StreetName[],
  locality: Locality,
  context: MatchContext,
): NameLookup[] {
  return listScopes(locality, context).flatMap((scope) =>
    names.map(({ base }) => ({ scope, name: base })),
  );
}

export function listExactLookups(
  interpretations: Interpretation[],
  context: MatchContext,
): NameLookup[] {
  const lookups = interpretations.flatMap(({ streetNames, crossStreetNames, locality }) =>
    pairWithScopes([...streetNames, ...crossStreetNames], locality, context),
  );
  return removeDuplicates(lookups, MAX_LOOKUP_COUNT);
}

/** Lists lookups of the indexed names that the typed street may be a typo or the start of. */
export async function listInexactLookups(
  index: AddressIndex,
  interpretations: Interpretation[],
  context: MatchContext,
): Promise<NameLookup[]> {
  const typed = listExactLookups(interpretations, context)
    .filter(({ name }) => /[a-z]{2}/.test(name))
    .slice(0, MAX_SIMILARITY_LOOKUP_COUNT);
  const unfinished = listExactLookups(
    interpretations.filter(({ endsInStreet }) => endsInStreet),
    context,
  ).filter(({ name }) => name.length >= MIN_INEXACT_LENGTH && !/\d$/.test(name));
  const similarNames = await index.findSimilarNames(typed);
  const completions = await index.findCompletions(unfinished);

  const lookups = [
    ...typed.flatMap(({ scope, name }, lookupIndex) =>
      (similarNames[lookupIndex] ?? [])
        .filter((similar) => isOneEditApart(name, similar))
        .map((similar) => ({ scope, name: similar })),
    ),
    ...unfinished.flatMap(({ scope }, lookupIndex) =>
      (completions[lookupIndex] ?? []).map((name) => ({ scope, name })),
    ),
  ];
  return removeDuplicates(lookups, MAX_LOOKUP_COUNT);
}

/** Maps each typed city that does not exist to the cities that it may be a typo or the start of. */
export async function findCityCorrections(
  index: AddressIndex,
  interpretations: Interpretation[],
): Promise<Map<string, string[]>> {
  const localities = interpretations
    .map(({ locality }) => locality)
    .filter(
      ({ cityKey, states, isCityDistinct }) =>
        cityKey.length >= MIN_INEXACT_LENGTH && isCityDistinct && !isPostalCity(cityKey, states),
    );
  const toLookups = (selected: Locality[]) =>
    removeDuplicates(
      selected.map(({ cityKey }) => ({ scope: CITY_NAMES_SCOPE, name: cityKey })),
      MAX_SIMILARITY_LOOKUP_COUNT,
    );
  const typed = toLookups(
    localities.filter(({ cityKey }) => cityKey.length >= MIN_MISTYPED_CITY_LENGTH),
  );
  const unfinished = toLookups(localities.filter(({ endsInCity }) => endsInCity));
  const similarNames = await index.findSimilarNames(typed);
  const completions = await index.findCompletions(unfinished);

  const corrections = new Map(
    unfinished.map(({ name }, lookupIndex) => [name, completions[lookupIndex] ?? []]),
  );
  typed.forEach(({ name }, lookupIndex) => {
    const similar = similarNames[lookupIndex] ?? [];
    if (similar.includes(name)) return;
    const typoCorrections = similar.filter((other) => isOneEditApart(name, other));
    corrections.set(name, [...typoCorrections, ...(corrections.get(name) ?? [])]);
  });
  return corrections;
}
