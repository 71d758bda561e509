import { getDocumentAsync } from "expo-document-picker";

import type { Files } from "../../src/platform/files";

/** Shares a file by downloading it. */
export const browserFiles: Files = {
  async shareTextFile({ name, mimeType, text }) {
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    anchor.download = name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },

  // Downloads belong to the user; the page keeps no copy.
  async deleteExportedFiles() {},
};
