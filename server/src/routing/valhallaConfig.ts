import type { ValhallaConfig } from "@valhallajs/valhallajs";

export const VALHALLA_POLYLINE_PRECISION = 6;
/** How far a point may be from the nearest road. */
export const MAX_ROAD_DISTANCE_M = 1000;
/** Straight-line limit of a route. Key West to Utqiagvik is about 6,900 km. */
const MAX_ROUTE_DISTANCE_M = 8_000_000;
/** Each routing thread has its own cache of graph tiles. */
const TILE_CACHE_BYTES = 1_000_000_000;

/**
 * One configuration for building and for reading the graph in `graphDirectory`. It is written out
 * because Valhalla's generator needs Python. Valhalla requires the settings of services that we
 * never call; those, like every value without a comment or a constant, are its defaults.
 */
export function createValhallaConfig(graphDirectory: string): ValhallaConfig {
  return {
    // Valhalla's log lines can contain request coordinates.
    logging: { type: "" },
    mjolnir: {
      tile_dir: graphDirectory,
      max_cache_size: TILE_CACHE_BYTES,
      include_bicycle: false,
      include_pedestrian: false,
      // With the default, a graph built without an admin database drives on the left.
      data_processing: { use_admin_db: false },
    },
    loki: {
      actions: ["route", "trace_attributes", "locate", "status"],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        // With the default of 35 km, a point outside the region snaps to its edge.
        search_cutoff: MAX_ROAD_DISTANCE_M,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
        mvt_max_age: "1800",
      },
    },
    thor: {
      source_to_target_algorithm: "select_optimal",
      bidirectional_astar: {
        threshold_delta: 420,
        alternative_cost_extend: 1.2,
        alternative_iterations_delta: 100_000,
        hierarchy_limits: {
          max_up_transitions: { 1: 400, 2: 100 },
          expand_within_distance: { 0: 100_000_000, 1: 20_000, 2: 5000 },
        },
      },
    },
    meili: {
      mode: "auto",
      customizable: [],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        // A ferry crossing or a straight highway can be one long segment.
        breakage_distance: MAX_ROUTE_DISTANCE_M,
        interpolation_distance: 10,
        search_radius: 50,
        turn_penalty_factor: 0,
      },
      grid: { size: 500, cache_size: 100_240 },
    },
    service_limits: {
      auto: {
        max_distance: MAX_ROUTE_DISTANCE_M,
        max_locations: 2,
        max_matrix_distance: 400_000,
        max_matrix_location_pairs: 2500,
      },
      pedestrian: {
        max_distance: 250_000,
        max_locations: 50,
        max_matrix_distance: 200_000,
        max_matrix_location_pairs: 2500,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 10_000,
      },
      isochrone: {
        max_contours: 4,
        max_time_contour: 120,
        max_distance: 25_000,
        max_locations: 1,
        max_distance_contour: 200,
      },
      trace: {
        max_distance: MAX_ROUTE_DISTANCE_M,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: 16_000,
        max_alternates: 3,
        max_alternates_shape: 100,
      },
      skadi: { max_shape: 750_000, min_resample: 10 },
      max_alternates: 2,
      max_exclude_locations: 50,
      max_exclude_polygons_length: 10_000,
      max_exclude_polygons_vertices: 100,
      max_linear_cost_edges: 50_000,
      min_linear_cost_factor: 1,
      max_radius: 200,
      max_reachability: 100,
      max_timedep_distance: 500_000,
    },
  };
}
