import { type PlanPoint, type Street, STREETS } from "./townPlan";

export interface PathStep {
  point: PlanPoint;
  /** The street that leads to `point`. */
  street: Street;
  lengthM: number;
}

export const SPEEDS_M_PER_S: Record<Street["highway"], number> = {
  motorway: 27,
  primary: 17,
  secondary: 15,
  tertiary: 12,
  residential: 9,
};

const stepsByOrigin = new Map<string, PathStep[]>();

function addEdge(from: PlanPoint, to: PlanPoint, street: Street): void {
  const step = { point: to, street, lengthM: Math.hypot(to[0] - from[0], to[1] - from[1]) };
  stepsByOrigin.set(from.join(), [...(stepsByOrigin.get(from.join()) ?? []), step]);
}

for (const street of STREETS) {
  street.points.forEach((point, index) => {
    const nextPoint = street.points[index + 1];
    if (!nextPoint) return;
    addEdge(point, nextPoint, street);
    if (!street.isOneWay) addEdge(nextPoint, point, street);
  });
}

/** Returns the fastest path between two street vertices, by Dijkstra's algorithm. */
export function findStreetPath(from: PlanPoint, to: PlanPoint): PathStep[] {
  const visitedKeys = new Set<string>();
  const queue = [{ key: from.join(), durationS: 0, steps: [] as PathStep[] }];
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    if (entry.key === to.join()) return entry.steps;
    if (visitedKeys.has(entry.key)) continue;
    visitedKeys.add(entry.key);
    for (const step of stepsByOrigin.get(entry.key) ?? []) {
      queue.push({
        key: step.point.join(),
        durationS: entry.durationS + step.lengthM / SPEEDS_M_PER_S[step.street.highway],
        steps: [...entry.steps, step],
      });
    }
    queue.sort((a, b) => b.durationS - a.durationS);
  }
  throw new Error(`no street path from [${from.join()}] to [${to.join()}]`);
}
