import { getStringAsync, hasStringAsync } from "expo-clipboard";

import type { Clipboard } from "../clipboard";

export const iosClipboard: Clipboard = {
  hasText: () => hasStringAsync(),
  getText: () => getStringAsync(),
};
