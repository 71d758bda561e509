import type { PdfDocument, Printer } from "../../src/platform/printer";

export class FakePrinter implements Printer {
  readonly sharedDocuments: PdfDocument[] = [];
  /** While set, `sharePdf` rejects with it. */
  shareError: Error | null = null;

  async sharePdf(document: PdfDocument): Promise<void> {
    if (this.shareError) throw this.shareError;
    this.sharedDocuments.push(document);
  }
}
