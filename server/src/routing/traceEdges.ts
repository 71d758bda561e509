import { encode } from "@mapbox/polyline";
import type { Actor } from "@valhallajs/valhallajs";

import { VALHALLA_POLYLINE_PRECISION } from "./valhallaConfig";

/** Valhalla walks a shape recursively, so a long route is traced in parts. */
const MAX_TRACE_POINT_COUNT = 1000;

/** The fields that we request from `trace_attributes`. */
export interface Edge {
  /** Route numbers and names, such as `["I 10 West", "Maricopa Freeway"]`. */
  names?: string[];
  /** Kilometres. */
  length: number;
  use: string;
}

/**
 * The road segments under the `[lat, lon]` points of a route. The route's own steps cannot name its
 * main road: a step has the name of its first road, however far it continues straight on others.
 */
export async function traceEdges(actor: Actor, points: [number, number][]): Promise<Edge[]> {
  const edges: Edge[] = [];
  for (let index = 0; index < points.length - 1; index += MAX_TRACE_POINT_COUNT - 1) {
    edges.push(...(await tracePart(actor, points.slice(index, index + MAX_TRACE_POINT_COUNT))));
  }
  return edges;
}

async function tracePart(actor: Actor, points: [number, number][]): Promise<Edge[]> {
  try {
    const { edges = [] } = await actor.traceAttributes({
      encoded_polyline: encode(points, VALHALLA_POLYLINE_PRECISION),
      costing: "auto",
      shape_match: "edge_walk",
      filters: { action: "include", attributes: ["edge.names", "edge.length", "edge.use"] },
    });
    return edges;
  } catch {
    // A route whose shape cannot be walked, such as one of zero length, is valid without a name.
    return [];
  }
}
