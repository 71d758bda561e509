import type { Files, PickedFile, TextFile } from "../../src/platform/files";

export class FakeFiles implements Files {
  sharedFiles: TextFile[] = [];
  /** While set, `shareTextFile` rejects with it. */
  shareError: Error | null = null;
  /** The result of `pickFile`. Null means that the user cancels. */
  fileToPick: PickedFile | null = null;

  async shareTextFile(file: TextFile): Promise<void> {
    if (this.shareError) throw this.shareError;
    this.sharedFiles.push(file);
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.fileToPick;
  }

  async deleteExportedFiles(): Promise<void> {
    this.sharedFiles = [];
  }

  setFileToPick(name: string, text: string): void {
    const byteCount = new TextEncoder().encode(text).length;
    this.fileToPick = { name, byteCount, readText: async () => text };
  }
}
