export interface TextFile {
  /** The file name with its extension, without a directory. */
  name: string;
  mimeType: "text/csv" | "application/json";
  /** Written as UTF-8, unchanged. */
  text: string;
}

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that a caller can refuse an oversized file. */
  byteCount: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `file` and opens the share sheet. Resolves when the sheet closes, shared or not. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's copies of every shared, printed and picked file. */
  deleteExportedFiles(): Promise<void>;
}
