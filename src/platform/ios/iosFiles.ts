import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files, TextFile } from "../files";
import { getExportDirectory } from "./exportDirectory";

const UNIFORM_TYPE_IDENTIFIERS: Record<TextFile["mimeType"], string> = {
  "text/csv": "public.comma-separated-values-text",
  "application/json": "public.json",
};

export const iosFiles: Files = {
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    // As bytes, because Foundation's string conversions can drop a leading byte-order mark.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },

  async pickFile() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    // The picker returns a copy, which deleteExportedFiles must be able to find.
    const file = new File(asset.uri);
    await file.move(getExportDirectory(), { overwrite: true });
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },

  async deleteExportedFiles() {
    getExportDirectory().delete();
  },
};
