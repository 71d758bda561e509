import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Client } from "pg";
import { from as copyFrom } from "pg-copy-streams";

type Field = string | number | boolean | null;

const BATCH_ROW_COUNT = 20_000;

/** In COPY's text format. No field holds a tab or a line break: names are cleaned before staging. */
function formatField(field: Field): string {
  if (field === null) return "\\N";
  return typeof field === "string" ? field.replaceAll("\\", "\\\\") : String(field);
}

/** Collects rows for one table and writes them with COPY, a batch at a time. */
export class CopyBuffer {
  private lines: string[] = [];

  constructor(
    private readonly client: Client,
    private readonly table: string,
  ) {}

  get isFull(): boolean {
    return this.lines.length >= BATCH_ROW_COUNT;
  }

  add(...fields: Field[]): void {
    this.lines.push(`${fields.map(formatField).join("\t")}\n`);
  }

  async flush(): Promise<void> {
    const batch = this.lines.join("");
    this.lines = [];
    await pipeline(
      Readable.from([batch]),
      this.client.query(copyFrom(`COPY ${this.table} FROM STDIN`)),
    );
  }
}
