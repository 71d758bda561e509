export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre. */
export type Box = Point & Size;

const GAP_PX = 4;
const ENDPOINT_RADIUS_PX = 9;
/** Beyond this distance from the other routes, a label is unambiguous. */
const SUFFICIENT_CLEARANCE_PX = 36;
const SAMPLE_COUNT = 80;
/** Makes any overlap outweigh every other preference. */
const OVERLAP_PENALTY = 1000;

export function measureElement(element: Element): Box {
  const { left, top, width, height } = element.getBoundingClientRect();
  return { x: left + width / 2, y: top + height / 2, width, height };
}

function measureDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function measureOverlapArea(a: Box, b: Box): number {
  const width = (a.width + b.width) / 2 + GAP_PX - Math.abs(a.x - b.x);
  const height = (a.height + b.height) / 2 + GAP_PX - Math.abs(a.y - b.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

function clamp(value: number, margin: number, length: number): number {
  return Math.min(Math.max(value, margin), length - margin);
}

/** Returns evenly spaced points along `path`. */
export function samplePath(path: Point[]): Point[] {
  const segments = path.slice(1).map((to, index) => ({ from: path[index] ?? to, to }));
  const spacing =
    segments.reduce((sum, { from, to }) => sum + measureDistance(from, to), 0) / SAMPLE_COUNT;
  const samples = path.slice(0, 1);
  let offset = spacing;
  for (const { from, to } of segments) {
    const length = measureDistance(from, to);
    for (; offset < length; offset += spacing) {
      const ratio = offset / length;
      samples.push({ x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio });
    }
    offset -= length;
  }
  return samples;
}

/** Positions labels one at a time in pixel space, each clear of the ones before it. */
export class LabelLayout {
  private readonly occupiedBoxes: Box[];
  private readonly allSamples: Point[];

  constructor(
    private readonly viewport: Size,
    private readonly routeSamples: Point[][],
    obstacles: Box[],
  ) {
    this.occupiedBoxes = [...obstacles];
    this.allSamples = routeSamples.flat();
  }

  /** Returns the centre for a label beside `endpoint` that covers the least of the routes. */
  positionEndpointLabel(endpoint: Point, size: Size): Point {
    const offsetX = size.width / 2 + ENDPOINT_RADIUS_PX + GAP_PX;
    const offsetY = size.height / 2 + ENDPOINT_RADIUS_PX + GAP_PX;
    const candidates = [0, 1, -1].flatMap((column) =>
      [-1, 1, 0].map((row) => ({
        x: endpoint.x + column * offsetX,
        y: endpoint.y + row * offsetY,
      })),
    );
    return this.reserveBestBox(candidates, size, (box) => this.countCoveredSamples(box));
  }

  /** Returns the centre for a label where the route is distinct, or null if it is out of view. */
  positionRouteLabel(routeIndex: number, size: Size): Point | null {
    const samples = (this.routeSamples[routeIndex] ?? []).filter(
      ({ x, y }) => x >= 0 && x <= this.viewport.width && y >= 0 && y <= this.viewport.height,
    );
    const otherSamples = this.routeSamples.filter((_, index) => index !== routeIndex).flat();
    const middle = samples[Math.floor(samples.length / 2)];
    if (!middle) return null;
    // The rows above and below the route are for routes too short to hold all labels.
    const candidates = [0, -1, 1, -2, 2].flatMap((row) =>
      samples.map(({ x, y }) => ({ x, y: y + row * (size.height + GAP_PX) })),
    );
    return this.reserveBestBox(candidates, size, (box) => {
      const measureClearance = (points: Point[]) =>
        Math.min(...points.map((point) => measureDistance(box, point)));
      return (
        4 * measureClearance(samples) -
        Math.min(measureClearance(otherSamples), SUFFICIENT_CLEARANCE_PX) +
        measureDistance(box, middle) / 20
      );
    });
  }

  /** Whether `box` is wholly in view and clear of the routes and of every positioned label. */
  isFree(box: Box): boolean {
    return (
      box.x === clamp(box.x, box.width / 2, this.viewport.width) &&
      box.y === clamp(box.y, box.height / 2, this.viewport.height) &&
      this.occupiedBoxes.every((occupiedBox) => measureOverlapArea(box, occupiedBox) === 0) &&
      this.countCoveredSamples(box) === 0
    );
  }

  private countCoveredSamples(box: Box): number {
    return this.allSamples.filter(
      ({ x, y }) => measureOverlapArea(box, { x, y, width: 0, height: 0 }) > 0,
    ).length;
  }

  private reserveBestBox(candidates: Point[], size: Size, getCost: (box: Box) => number): Point {
    const best = candidates
      .map(({ x, y }) => {
        const box = {
          ...size,
          x: clamp(x, size.width / 2 + GAP_PX, this.viewport.width),
          y: clamp(y, size.height / 2 + GAP_PX, this.viewport.height),
        };
        const overlapArea = this.occupiedBoxes.reduce(
          (sum, occupiedBox) => sum + measureOverlapArea(box, occupiedBox),
          0,
        );
        return { box, cost: OVERLAP_PENALTY * overlapArea + getCost(box) };
      })
      .reduce((a, b) => (b.cost < a.cost ? b : a));
    this.occupiedBoxes.push(best.box);
    return { x: best.box.x, y: best.box.y };
  }
}
