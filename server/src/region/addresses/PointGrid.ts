import type { Coordinate } from "../../../../contract/api";
import { getDistanceM } from "../../geocoding/geometry";

const METERS_PER_DEGREE = 111_000;

/** Finds the nearest of a growing set of points. */
export class PointGrid<Point extends Coordinate> {
  private readonly cells = new Map<number, Point[]>();

  /** A cell keeps its first `cellCapacity` points, which bounds memory by area. */
  constructor(
    private readonly cellSizeDegrees: number,
    private readonly cellCapacity = Infinity,
  ) {}

  add(point: Point): void {
    const key = this.getKey(point, 0, 0);
    const cell = this.cells.get(key);
    if (!cell) this.cells.set(key, [point]);
    else if (cell.length < this.cellCapacity) cell.push(point);
  }

  findNearest(center: Coordinate, maxDistanceM: number): Point | null {
    const rowReach = Math.ceil(maxDistanceM / METERS_PER_DEGREE / this.cellSizeDegrees);
    const columnReach = Math.ceil(rowReach / Math.max(Math.cos((center.lat * Math.PI) / 180), 0.3));
    let nearest: Point | null = null;
    let nearestDistanceM = maxDistanceM;
    for (let row = -rowReach; row <= rowReach; row += 1) {
      for (let column = -columnReach; column <= columnReach; column += 1) {
        for (const point of this.cells.get(this.getKey(center, row, column)) ?? []) {
          const distanceM = getDistanceM(center, point);
          if (distanceM < nearestDistanceM) [nearest, nearestDistanceM] = [point, distanceM];
        }
      }
    }
    return nearest;
  }

  private getKey({ lat, lon }: Coordinate, rowOffset: number, columnOffset: number): number {
    const row = Math.floor(lat / this.cellSizeDegrees) + rowOffset;
    const column = Math.floor(lon / this.cellSizeDegrees) + columnOffset;
    return row * Math.ceil(360 / this.cellSizeDegrees) + column;
  }
}
