const SHP_HEADER_SIZE = 100;
const POLYLINE_SHAPE_TYPE = 3;
const DBF_BLOCK_SIZE = 32;
const DBF_FIELD_SIZE = 40;

function createShp(positions: [number, number][]): Buffer {
  const content = Buffer.alloc(48 + positions.length * 16);
  content.writeInt32LE(POLYLINE_SHAPE_TYPE, 0);
  content.writeInt32LE(1, 36); // Part count.
  content.writeInt32LE(positions.length, 40);
  positions.flat().forEach((degrees, index) => content.writeDoubleLE(degrees, 48 + index * 8));

  // The file's header and the record's. Lengths are in 16-bit words.
  const headers = Buffer.alloc(SHP_HEADER_SIZE + 8);
  headers.writeInt32LE(POLYLINE_SHAPE_TYPE, 32);
  headers.writeInt32BE(1, SHP_HEADER_SIZE);
  headers.writeInt32BE(content.length / 2, SHP_HEADER_SIZE + 4);
  return Buffer.concat([headers, content]);
}

function createDbf(fields: Record<string, string>): Buffer {
  const entries = Object.entries(fields);
  const header = Buffer.alloc(DBF_BLOCK_SIZE * (entries.length + 1) + 1);
  const record = Buffer.alloc(1 + DBF_FIELD_SIZE * entries.length, " ");
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(record.length, 10);
  header.write("\r", header.length - 1);
  entries.forEach(([name, value], index) => {
    const offset = DBF_BLOCK_SIZE * (index + 1);
    header.write(name, offset);
    header.write("C", offset + 11);
    header.writeUInt8(DBF_FIELD_SIZE, offset + 16);
    record.write(value, 1 + DBF_FIELD_SIZE * index);
  });
  return Buffer.concat([header, record]);
}

/** Returns the two files of a shapefile that holds one line with text `fields`. */
export function createAddrfeatFiles(fields: Record<string, string>, positions: [number, number][]) {
  return { shp: createShp(positions), dbf: createDbf(fields) };
}
