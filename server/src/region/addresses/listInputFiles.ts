import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import { pipeline, type Readable } from "node:stream";
import { promisify } from "node:util";
import { createGunzip } from "node:zlib";
import yauzl from "yauzl";

/** A file on disk or in a zip archive. `name` has no ".gz", and `open` decompresses. */
export interface InputFile {
  name: string;
  open(): Promise<Readable>;
}

const openArchive = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

function createInputFile(name: string, open: () => Promise<Readable>): InputFile {
  if (!/\.gz$/i.test(name)) return { name, open };
  // pipeline destroys the last stream with any error, so its reader receives it.
  return {
    name: name.slice(0, -3),
    open: async () => pipeline(await open(), createGunzip(), () => {}),
  };
}

async function* listArchive(archivePath: string): AsyncGenerator<InputFile[]> {
  const archive = await openArchive(archivePath, { autoClose: false }).catch((error: Error) => {
    throw new Error(`Cannot read ${archivePath}: ${error.message}`);
  });
  try {
    const entries: yauzl.Entry[] = [];
    await new Promise((resolve, reject) => {
      archive.on("entry", (entry: yauzl.Entry) => entries.push(entry));
      archive.on("end", resolve).on("error", reject);
    });
    const openEntry = promisify<yauzl.Entry, Readable>(archive.openReadStream.bind(archive));
    yield entries
      .filter(({ fileName }) => !fileName.startsWith("__MACOSX/"))
      .map((entry) =>
        createInputFile(path.join(archivePath, entry.fileName), () => openEntry(entry)),
      );
  } finally {
    archive.close();
  }
}

async function listPaths(inputPath: string): Promise<string[]> {
  if ((await stat(inputPath)).isDirectory()) {
    const names = await readdir(inputPath, { recursive: true });
    return names.sort().map((name) => path.join(inputPath, name));
  }
  const attributesPath = inputPath.replace(/\.shp$/i, ".dbf");
  return attributesPath === inputPath ? [inputPath] : [inputPath, attributesPath];
}

/**
 * Yields the files at `inputPath`, which is a file, a zip archive or a directory of both: first the
 * loose files, then each archive's. An archive's files can be opened until the next group is read.
 */
export async function* listInputFiles(inputPath: string): AsyncGenerator<InputFile[]> {
  const paths = await listPaths(inputPath);
  const isArchive = (filePath: string) => /\.zip$/i.test(filePath);
  yield paths
    .filter((filePath) => !isArchive(filePath))
    .map((filePath) => createInputFile(filePath, async () => createReadStream(filePath)));
  for (const archivePath of paths.filter(isArchive)) yield* listArchive(archivePath);
}
