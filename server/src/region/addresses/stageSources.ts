import { once } from "node:events";
import { createReadStream, createWriteStream } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { finished } from "node:stream/promises";
import type { Client } from "pg";

import { AreaResolver, type Area } from "./AreaResolver";
import { findDefect, getRecordPosition, RecordStager } from "./RecordStager";
import type { AddressRecord, Source, SourceRecord } from "./sourceRecord";

export interface ImportSummary {
  pointCount: number;
  segmentCount: number;
  /** The number of skipped records for each reason. */
  skippedCounts: Record<string, number>;
}

export interface StagingOptions {
  client: Client;
  sources: AsyncIterable<Source> | Iterable<Source>;
  workDirectory: string;
  log: (message: string) => void;
}

const PROGRESS_INTERVAL = 500_000;

export function formatCount(count: number): string {
  return count.toLocaleString("en-US");
}

export function formatSkippedCounts(skippedCounts: Record<string, number>): string {
  const reasons = Object.entries(skippedCounts).map(
    ([reason, count]) => `${formatCount(count)} (${reason})`,
  );
  return reasons.length > 0 ? `skipped ${reasons.join(", ")}` : "none skipped";
}

/**
 * Streams `sources` into the staging tables. A record without a ZIP code waits in a file until all
 * others are read, so that it can take the ZIP code of its neighbors.
 */
export async function stageSources({
  client,
  sources,
  workDirectory,
  log,
}: StagingOptions): Promise<ImportSummary> {
  const summary: ImportSummary = { pointCount: 0, segmentCount: 0, skippedCounts: {} };
  const areas = new AreaResolver();
  const stager = new RecordStager(client);
  const deferredPath = path.join(workDirectory, "deferred.ndjson");
  const deferredRecords = createWriteStream(deferredPath, { highWaterMark: 1 << 20 });
  const deferredCompletion = finished(deferredRecords);
  deferredCompletion.catch(() => {}); // Awaited below; until then, its rejection must not end the process.

  function stage(record: AddressRecord, area: Area): void {
    stager.add(record, area);
    summary[record.kind === "point" ? "pointCount" : "segmentCount"] += 1;
  }

  /** Returns the reason if the record is skipped. */
  function stageOrDefer(record: SourceRecord): string | null {
    if (record.kind === "skipped") return record.reason;
    if (record.kind === "boundary") areas.addBoundary(record);
    else if (record.kind === "settlement") areas.addSettlement(record);
    else {
      const defect = findDefect(record);
      if (defect) return defect;
      const area = areas.resolveStated(record, getRecordPosition(record));
      if (area) stage(record, area);
      else deferredRecords.write(`${JSON.stringify(record)}\n`);
    }
    return null;
  }

  function stageDeferred(line: string): string | null {
    const record: AddressRecord = JSON.parse(line);
    const area = areas.resolveInferred(record, getRecordPosition(record));
    if (!area) return "outside the United States";
    stage(record, area);
    return null;
  }

  async function readAll<Item>(
    name: string,
    items: AsyncIterable<Item> | Iterable<Item>,
    handle: (item: Item) => string | null,
  ): Promise<void> {
    const skippedCounts: Record<string, number> = {};
    let recordCount = 0;
    for await (const item of items) {
      const skipReason = handle(item);
      for (const counts of skipReason ? [skippedCounts, summary.skippedCounts] : []) {
        counts[String(skipReason)] = (counts[String(skipReason)] ?? 0) + 1;
      }
      recordCount += 1;
      if (recordCount % PROGRESS_INTERVAL === 0)
        log(`${name}: ${formatCount(recordCount)} records so far`);
      if (stager.isFull) await stager.flush();
      if (deferredRecords.writableNeedDrain) await once(deferredRecords, "drain");
    }
    log(`${name}: ${formatCount(recordCount)} records, ${formatSkippedCounts(skippedCounts)}`);
  }

  try {
    for await (const { name, records } of sources) {
      await readAll(name, records, stageOrDefer).catch((error: Error) => {
        throw new Error(`Cannot import ${name}: ${error.message}`, { cause: error });
      });
    }
  } finally {
    deferredRecords.end();
    await deferredCompletion;
  }
  const deferredLines = createInterface({ input: createReadStream(deferredPath) });
  await readAll("Inferring missing ZIP codes", deferredLines, stageDeferred);
  await stager.flush();
  return summary;
}
