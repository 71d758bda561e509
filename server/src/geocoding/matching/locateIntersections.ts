import type { AddressIndex, Street } from "../AddressIndex";
import type { ScoredMatch } from "./rankMatches";
import { compareWithStreet, type Candidate } from "./selectCandidates";

/** Finds the vertices that each candidate shares with one of `streets` that is its cross street. */
export async function locateIntersections(
  index: AddressIndex,
  candidates: Candidate[],
  streets: Street[],
  allowsTypo: boolean,
): Promise<ScoredMatch[]> {
  const pairs = candidates.flatMap((candidate) =>
    streets.flatMap((crossStreet) => {
      const { street, interpretation } = candidate;
      if (!street.hasGeometry || !crossStreet.hasGeometry || street.key === crossStreet.key)
        return [];
      const name = compareWithStreet(interpretation.crossStreetNames, crossStreet, {
        allowsTypo,
        allowsUnfinished: false,
      });
      return name && name.cost < Infinity
        ? [{ candidate, crossStreet, cost: candidate.cost + name.cost }]
        : [];
    }),
  );
  const streetIds = pairs.flatMap(({ candidate, crossStreet }) => [
    candidate.street.id,
    crossStreet.id,
  ]);
  const verticesByStreet = await index.findVertices([...new Set(streetIds)]);

  return pairs.flatMap(({ candidate, crossStreet, cost }) => {
    const crossVertices = verticesByStreet.get(crossStreet.id);
    for (const [vertexKey, position] of verticesByStreet.get(candidate.street.id) ?? []) {
      if (!crossVertices?.has(vertexKey)) continue;
      const streetLine = `${crossStreet.label} & ${candidate.street.label}`;
      return [{ candidate, streetLine, position, matchType: "address" as const, cost }];
    }
    return [];
  });
}
