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

export function isTombstone(record: VersionedRecord): boolean {
  return "isDeleted" in record && record.isDeleted === true;
}

/** A phone restored from another's system backup has its `deviceId`, so equal versions can differ. */
function compareContent(a: Record<string, unknown>, b: Record<string, unknown>): number {
  const differingNames = Object.keys(a).filter(
    (name) => name !== "revision" && a[name] !== b[name],
  );
  for (const name of differingNames.sort()) {
    const order = compareText(JSON.stringify(a[name]), JSON.stringify(b[name]));
    if (order !== 0) return order;
  }
  return 0;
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
    // An automatic change ties with a deletion on a slow clock, and must not undo it.
    Number(isTombstone(a)) - Number(isTombstone(b)) ||
    compareText(a.deviceId, b.deviceId) ||
    compareContent(a, b)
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
