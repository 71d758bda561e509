export const INDEX_SCHEMA = "address_index";
/** Increase this when the tables, the scopes or the canonical words change. */
export const INDEX_FORMAT_VERSION = 1;

const NAME_LOOKUPS =
  "unnest($1::text[], $2::text[]) WITH ORDINALITY AS lookup(scope, name, ordinal)";
const HOUSE_LOOKUPS =
  "unnest($1::bigint[], $2::int[]) WITH ORDINALITY AS lookup(street_id, value, ordinal)";
const STREET_COLUMNS = `street.id, label, cities, state, postcode, lat, lon,
  is_postcode_inferred AS "isPostcodeInferred", has_geometry AS "hasGeometry"`;
const LOOKUP_INDEX = `lookup.ordinal::int - 1 AS "lookupIndex"`;

/** Selects the names in the lookup's scope for which `expression` starts with `prefix`. */
function selectNamesByPrefix(expression: string, prefix: string, limit: number): string {
  return `(SELECT name FROM ${INDEX_SCHEMA}.name
    WHERE scope = lookup.scope AND ${expression} >= ${prefix} AND ${expression} < ${prefix} || '~'
    ORDER BY ${expression} LIMIT ${limit})`;
}

function selectNeighbors(operator: string, order: string, parityOperator: string): string {
  return `(SELECT label, lat, lon FROM ${INDEX_SCHEMA}.point
    WHERE street_id = lookup.street_id AND value ${operator} lookup.value
      AND value % 2 ${parityOperator} lookup.value % 2
    ORDER BY value ${order} LIMIT 1)`;
}

// Every statement is a bounded number of B-tree probes. Each subquery has a LIMIT, which bounds
// its work and also keeps the planner from replacing the probes with a scan of the table.
export const STATEMENTS = {
  findStreets: `
    SELECT ${STREET_COLUMNS}
    FROM (
      SELECT DISTINCT unnest(entry.street_ids) AS id
      FROM ${NAME_LOOKUPS}, LATERAL (
        SELECT street_ids FROM ${INDEX_SCHEMA}.name
        WHERE scope = lookup.scope AND name = lookup.name LIMIT 1
      ) entry
    ) hit, LATERAL (SELECT * FROM ${INDEX_SCHEMA}.street WHERE id = hit.id LIMIT 1) street
    ORDER BY (lat - $3::float8) ^ 2 + (lon - $4::float8) ^ 2
    LIMIT 600`,

  findBusinesses: `
    SELECT ${STREET_COLUMNS}, lookup.name, house_number AS "houseNumber"
    FROM ${NAME_LOOKUPS}, LATERAL (
      SELECT street_id, house_number FROM ${INDEX_SCHEMA}.business
      WHERE scope = lookup.scope AND name = lookup.name LIMIT 100
    ) business, LATERAL (SELECT * FROM ${INDEX_SCHEMA}.street WHERE id = street_id LIMIT 1) street`,

  // One edit leaves the first or the last half of a name intact. Trigrams order those candidates.
  findSimilarNames: `
    SELECT ARRAY(
      SELECT name FROM (
        ${selectNamesByPrefix("name", "left(lookup.name, length(lookup.name) / 2)", 3000)}
        UNION
        ${selectNamesByPrefix("reverse(name)", "left(reverse(lookup.name), greatest(1, (length(lookup.name) - 1) / 2))", 3000)}
      ) half_match
      WHERE abs(length(name) - length(lookup.name)) <= 1
      ORDER BY similarity(name, lookup.name) DESC LIMIT 40
    ) AS names
    FROM ${NAME_LOOKUPS} ORDER BY ordinal`,

  findCompletions: `
    SELECT ARRAY${selectNamesByPrefix("name", "lookup.name", 30)} AS names
    FROM ${NAME_LOOKUPS} ORDER BY ordinal`,

  findPoints: `
    SELECT ${LOOKUP_INDEX}, point.* FROM ${HOUSE_LOOKUPS}, LATERAL (
      SELECT label, lat, lon FROM ${INDEX_SCHEMA}.point
      WHERE street_id = lookup.street_id AND value = lookup.value LIMIT 50
    ) point`,

  findNeighborPoints: `
    SELECT ${LOOKUP_INDEX}, point.* FROM ${HOUSE_LOOKUPS}, LATERAL (
      ${selectNeighbors("<=", "DESC", "=")} UNION ALL ${selectNeighbors(">", "ASC", "=")} UNION ALL
      ${selectNeighbors("<", "DESC", "<>")} UNION ALL ${selectNeighbors(">", "ASC", "<>")}
    ) point`,

  findRanges: `
    SELECT ${LOOKUP_INDEX}, segment.* FROM ${HOUSE_LOOKUPS}, LATERAL (
      SELECT prefix, from_value AS "fromValue", to_value AS "toValue", side, line
      FROM ${INDEX_SCHEMA}.segment
      WHERE street_id = lookup.street_id
        AND least(from_value, to_value) <= lookup.value
        AND greatest(from_value, to_value) >= lookup.value
      LIMIT 20
    ) segment`,

  findLines: `
    SELECT id, ARRAY(SELECT line FROM ${INDEX_SCHEMA}.segment WHERE street_id = id LIMIT 2000) AS lines
    FROM unnest($1::bigint[]) AS id`,
};
