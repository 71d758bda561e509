import { CITY_NAMES_SCOPE, CITY_SCOPE_PREFIX, WIDE_SCOPE_PREFIX } from "../../geocoding/scopes";
import { INDEX_FORMAT_VERSION, INDEX_SCHEMA } from "../../geocoding/statements";

export const BUILD_SCHEMA = `${INDEX_SCHEMA}_build`;
/** A name with more streets than this in a state or the nation is found only with a city or ZIP code. */
const MAX_WIDE_SCOPE_STREET_COUNT = 300;

// Staging tables are temporary, so they write no WAL and vanish if the import is interrupted.
export const CREATE_STAGING_TABLES = `
  CREATE EXTENSION IF NOT EXISTS pg_trgm;
  SET work_mem = '128MB';
  SET maintenance_work_mem = '256MB';
  SET statement_timeout = 0;
  CREATE TEMPORARY TABLE staged_street (
    id bigint, label text, cities json, state text, postcode text, is_postcode_inferred boolean,
    has_geometry boolean, lat float8, lon float8, scopes json, bases json
  );
  CREATE TEMPORARY TABLE staged_point (
    street_id bigint, lat float8, lon float8, value int, label text COLLATE "C"
  );
  CREATE TEMPORARY TABLE staged_business (street_id bigint, name text COLLATE "C", house_number text);
  CREATE TEMPORARY TABLE staged_segment (
    street_id bigint, prefix text, from_value int, to_value int, side text, line text COLLATE "C"
  );`;

/** Run in one transaction, with a description of each step for the log. */
export const BUILD_STEPS: [description: string, statement: string][] = [
  [
    "streets",
    // A street's position is the staged one that is nearest to their mean.
    `CREATE SCHEMA ${BUILD_SCHEMA};
    CREATE TEMPORARY TABLE distinct_street AS
      SELECT DISTINCT ON (id) id, lat, lon, label, cities, state, postcode, is_postcode_inferred,
        has_geometry, scopes, bases
      FROM staged_street
      WINDOW street AS (PARTITION BY id)
      ORDER BY id, has_geometry DESC,
        (lat - avg(lat) OVER street) ^ 2 + (lon - avg(lon) OVER street) ^ 2, label;
    DROP TABLE staged_street;
    CREATE TABLE ${BUILD_SCHEMA}.street AS
      SELECT id, lat, lon, label, ARRAY(SELECT json_array_elements_text(cities)) AS cities, state,
        postcode, is_postcode_inferred, has_geometry
      FROM distinct_street ORDER BY postcode, label;
    ALTER TABLE ${BUILD_SCHEMA}.street ADD PRIMARY KEY (id);`,
  ],
  [
    "names",
    `CREATE TABLE ${BUILD_SCHEMA}.name AS
      SELECT scope COLLATE "C" AS scope, name COLLATE "C" AS name, array_agg(id) AS street_ids
      FROM distinct_street, json_array_elements_text(scopes) scope, json_array_elements_text(bases) name
      GROUP BY 1, 2
      HAVING count(*) <= ${MAX_WIDE_SCOPE_STREET_COUNT} OR NOT starts_with(scope COLLATE "C", '${WIDE_SCOPE_PREFIX}')
      ORDER BY 1, 2;
    INSERT INTO ${BUILD_SCHEMA}.name
      SELECT DISTINCT '${CITY_NAMES_SCOPE}', substr(scope, ${CITY_SCOPE_PREFIX.length + 1}), '{}'::bigint[]
      FROM ${BUILD_SCHEMA}.name WHERE starts_with(scope, '${CITY_SCOPE_PREFIX}');
    ALTER TABLE ${BUILD_SCHEMA}.name ADD PRIMARY KEY (scope, name);
    CREATE INDEX ON ${BUILD_SCHEMA}.name (scope, reverse(name)) INCLUDE (name);`,
  ],
  [
    "businesses",
    `CREATE TABLE ${BUILD_SCHEMA}.business AS
      SELECT scope, name, street_id, house_number FROM (
        SELECT scope COLLATE "C" AS scope, name, street_id, house_number,
          count(*) OVER (PARTITION BY scope, name) AS branch_count
        FROM (SELECT DISTINCT * FROM staged_business) business
        JOIN distinct_street ON id = street_id, json_array_elements_text(scopes) scope
      ) scoped
      WHERE branch_count = 1 OR NOT starts_with(scope, '${WIDE_SCOPE_PREFIX}');
    CREATE INDEX ON ${BUILD_SCHEMA}.business (scope, name);`,
  ],
  [
    "address points",
    // Units and overlapping sources repeat an address. The point with the median latitude is kept.
    `CREATE TABLE ${BUILD_SCHEMA}.point AS
      SELECT street_id, lat, lon, value, label FROM (
        SELECT *, row_number() OVER address AS ordinal, count(*) OVER address AS point_count
        FROM staged_point
        WINDOW address AS (
          PARTITION BY street_id, value, label ORDER BY lat, lon
          ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
        )
      ) ranked
      WHERE ordinal = (point_count + 1) / 2;
    CREATE INDEX ON ${BUILD_SCHEMA}.point (street_id, value);`,
  ],
  [
    "street segments",
    `CREATE TABLE ${BUILD_SCHEMA}.segment AS SELECT DISTINCT * FROM staged_segment ORDER BY street_id;
    CREATE INDEX ON ${BUILD_SCHEMA}.segment (street_id);`,
  ],
  [
    "statistics",
    `CREATE TABLE ${BUILD_SCHEMA}.format AS SELECT ${INDEX_FORMAT_VERSION} AS version;
    ANALYZE ${BUILD_SCHEMA}.street, ${BUILD_SCHEMA}.name, ${BUILD_SCHEMA}.business;
    ANALYZE ${BUILD_SCHEMA}.point, ${BUILD_SCHEMA}.segment;`,
  ],
];
