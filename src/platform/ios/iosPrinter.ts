import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import type { Printer } from "../printer";
import { getExportDirectory } from "./exportDirectory";

const US_LETTER_POINTS = { width: 612, height: 792 };

export const iosPrinter: Printer = {
  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html, ...US_LETTER_POINTS });
    const file = new File(getExportDirectory(), name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { UTI: "com.adobe.pdf" });
  },
};
