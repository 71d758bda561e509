import type { LegRoute } from "./month";
import type { SentPeriod } from "./profile";
import type { Collections, VersionedRecord } from "./version";

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** A route that the user set outranks a proposal, which outranks a failed attempt. */
export function getRoutePrecedence(route: Pick<LegRoute, "isSetByUser" | "status">): number {
  if (route.isSetByUser) return 2;
  return route.status === "ready" ? 1 : 0;
}

function comparePrecedence(collectionName: string, a: VersionedRecord, b: VersionedRecord): number {
  switch (collectionName) {
    case "legRoutes":
      return getRoutePrecedence(a as LegRoute) - getRoutePrecedence(b as LegRoute);
    case "sentPeriods":
      return compareText((a as SentPeriod).lastSentPeriodEnd, (b as SentPeriod).lastSentPeriodEnd);
    default:
      return 0;
  }
}

/** Positive when `a` wins over `b`. The order is total, so merges converge in any sequence. */
export function compareVersions(
  collectionName: string,
  a: VersionedRecord,
  b: VersionedRecord,
): number {
  return (
    comparePrecedence(collectionName, a, b) ||
    a.modifiedAt - b.modifiedAt ||
    compareText(a.deviceId, b.deviceId)
  );
}

/**
 * Returns `local` with each record of `incoming` that is new or wins over its local version, stored
 * at `revision`. Returns `local` itself when there is none.
 */
export function mergeRecords<T extends Collections>(
  local: T,
  incoming: Partial<T>,
  revision: number,
): T {
  let result = local;
  for (const [name, current] of Object.entries(local)) {
    const candidates = incoming[name];
    if (!candidates?.length) continue;
    const recordsById = new Map(current.map((record) => [record.id, record]));
    let isChanged = false;
    for (const candidate of candidates) {
      const existing = recordsById.get(candidate.id);
      if (existing && compareVersions(name, candidate, existing) <= 0) continue;
      recordsById.set(candidate.id, { ...candidate, revision });
      isChanged = true;
    }
    if (isChanged) result = { ...result, [name]: [...recordsById.values()] };
  }
  return result;
}
