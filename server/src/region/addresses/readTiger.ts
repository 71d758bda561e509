import type { Feature } from "geojson";
import { open as openShapefile } from "shapefile";

import { listInputFiles, type InputFile } from "./listInputFiles";
import { toCoordinate, type Source, type SourceRecord } from "./sourceRecord";

const SIDES = [
  { side: "left", fromField: "LFROMHN", toField: "LTOHN", postcodeField: "ZIPL" },
  { side: "right", fromField: "RFROMHN", toField: "RTOHN", postcodeField: "ZIPR" },
] as const;

function toRecords({ geometry, properties }: Feature): SourceRecord[] {
  if (!properties || !("LFROMHN" in properties)) {
    throw new Error("the shapefile has no LFROMHN field; expected a TIGER/Line ADDRFEAT file");
  }
  if (geometry?.type !== "LineString") return [{ kind: "skipped", reason: "not a line" }];
  const readField = (name: string) => String(properties[name] ?? "");
  const line = geometry.coordinates.map(toCoordinate);
  return SIDES.filter(({ fromField }) => readField(fromField)).map(
    ({ side, fromField, toField, postcodeField }) => ({
      kind: "segment",
      street: readField("FULLNAME"),
      postcode: readField(postcodeField),
      line,
      range: { from: readField(fromField), to: readField(toField), side },
    }),
  );
}

async function* readShapefile(
  shapes: InputFile,
  attributes: InputFile,
): AsyncGenerator<SourceRecord> {
  const features = await openShapefile(await shapes.open(), await attributes.open(), {
    encoding: "utf-8",
  });
  for (let next = await features.read(); !next.done; next = await features.read()) {
    yield* toRecords(next.value);
  }
}

/** Yields each ADDRFEAT shapefile at `inputPath`, in archives and directories too. */
export async function* readTiger(inputPath: string): AsyncGenerator<Source> {
  let fileCount = 0;
  for await (const files of listInputFiles(inputPath)) {
    for (const shapes of files.filter(({ name }) => /\.shp$/i.test(name))) {
      const attributesName = `${shapes.name.slice(0, -4)}.dbf`;
      const attributes = files.find(
        ({ name }) => name.toLowerCase() === attributesName.toLowerCase(),
      );
      if (!attributes) throw new Error(`${attributesName} is missing`);
      fileCount += 1;
      yield { name: shapes.name, records: readShapefile(shapes, attributes) };
    }
  }
  if (fileCount === 0) {
    throw new Error(
      `${inputPath} holds no TIGER/Line ADDRFEAT file; expected .shp with .dbf, plain or in .zip`,
    );
  }
}
