import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import Papa from "papaparse";
import { z } from "zod";

import { listInputFiles, type InputFile } from "./listInputFiles";
import type { Source, SourceRecord } from "./sourceRecord";

const REQUIRED_COLUMNS = ["lon", "lat", "number", "street"];
const SWALLOWED_ROW = /\n-?\d+\.\d+[,;\t]/;
const CSV_FILE = /\.(csv|tsv|txt)$/i;
const GEOJSON_FILE = /\.(geojson(l|seq)?|ndjson)$/i;
/** A collection also holds its licence, summaries, and layers other than addresses. */
const OTHER_CONTENT =
  /(^|[/\\])(summary[/\\]|[^/\\]*-(parcels|buildings|centerlines)-[^/\\]*$|(readme|license)\.txt$)/i;

const textSchema = z.union([z.string(), z.number().transform(String)]).nullish();
const featureSchema = z.object({
  geometry: z.object({ type: z.literal("Point"), coordinates: z.array(z.number()) }),
  properties: z.object({
    number: textSchema,
    street: textSchema,
    city: textSchema,
    region: textSchema,
    postcode: textSchema,
  }),
});

type Fields = z.infer<typeof featureSchema>["properties"];

function toRecord(fields: Fields, lat: number, lon: number): SourceRecord {
  return {
    kind: "point",
    houseNumber: fields.number ?? "",
    street: fields.street ?? "",
    city: fields.city ?? undefined,
    state: fields.region ?? undefined,
    postcode: fields.postcode ?? undefined,
    lat,
    lon,
  };
}

function parseDegrees(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

/** Papa Parse expects one kind of line end, and concatenated files mix them. */
async function* normalizeLineEnds(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  for await (const chunk of chunks) yield chunk.replace(/\r\n?/g, "\n");
}

async function* readCsv(file: InputFile): AsyncGenerator<SourceRecord> {
  const input = (await file.open()).setEncoding("utf8");
  const rows: AsyncIterable<string[]> = pipeline(
    input,
    normalizeLineEnds,
    Papa.parse(Papa.NODE_STREAM_INPUT, { skipEmptyLines: "greedy" }),
    () => {},
  );
  let columns: string[] | undefined;
  for await (const row of rows) {
    if (!columns) {
      const header = row.map((name) => name.replaceAll('"', "").trim().toLowerCase());
      const missingColumns = REQUIRED_COLUMNS.filter((name) => !header.includes(name));
      if (missingColumns.length > 0) {
        throw new Error(
          `the first row lacks the columns ${missingColumns.join(", ").toUpperCase()}; ` +
            "expected an OpenAddresses header in UTF-8",
        );
      }
      columns = header;
      continue;
    }
    // An unclosed quote makes one field of the rows after it, which would vanish uncounted.
    if (row.some((field) => SWALLOWED_ROW.test(field))) {
      throw new Error(
        `the row that starts with ${row.slice(0, 2).join().slice(0, 40)} has an unclosed quote`,
      );
    }
    const fields = Object.fromEntries(columns.map((name, index) => [name, row[index]]));
    yield toRecord(fields, parseDegrees(fields.lat), parseDegrees(fields.lon));
  }
}

function parseFeatureLine(line: string): SourceRecord {
  try {
    const { geometry, properties } = featureSchema.parse(JSON.parse(line));
    const [lon = NaN, lat = NaN] = geometry.coordinates;
    return toRecord(properties, lat, lon);
  } catch {
    return { kind: "skipped", reason: "not a GeoJSON point feature" };
  }
}

async function* readGeoJsonLines(file: InputFile): AsyncGenerator<SourceRecord> {
  for await (const line of createInterface({ input: await file.open(), crlfDelay: Infinity })) {
    const text = line.trim();
    if (text) yield parseFeatureLine(text);
  }
}

/** Yields each CSV or line-delimited GeoJSON file at `inputPath`, in archives and directories too. */
export async function* readOpenAddresses(inputPath: string): AsyncGenerator<Source> {
  let fileCount = 0;
  for await (const files of listInputFiles(inputPath)) {
    for (const file of files) {
      if (OTHER_CONTENT.test(file.name.slice(inputPath.length))) continue;
      const read = CSV_FILE.test(file.name)
        ? readCsv
        : GEOJSON_FILE.test(file.name) && readGeoJsonLines;
      if (!read) continue;
      fileCount += 1;
      yield { name: file.name, records: read(file) };
    }
  }
  if (fileCount === 0) {
    throw new Error(
      `${inputPath} holds no OpenAddresses file; expected .csv or .geojson, plain or in .zip or .gz`,
    );
  }
}
