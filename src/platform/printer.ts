export interface PdfDocument {
  /** The file name with its extension, without a directory. */
  name: string;
  /** A complete document that lays out its own margins. */
  html: string;
}

export interface Printer {
  /** Renders `document` on US Letter pages without margins, and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}
