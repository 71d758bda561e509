import CircleX from "lucide-react-native/icons/circle-x";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Search from "lucide-react-native/icons/search";

import { useAdapters } from "../../platform/AdaptersContext";
import { IconButton, showToast, TextField } from "../ui";
import type { TextFieldProps } from "../ui/TextField";

interface AddressFieldProps extends Omit<TextFieldProps, "label" | "value" | "onChangeText"> {
  value: string;
  onChangeText: (text: string) => void;
}

export function AddressField({ value, onChangeText, ...props }: AddressFieldProps) {
  const { clipboard } = useAdapters();

  async function pasteText() {
    const text = (await clipboard.getText()).trim();
    // The field has one line, so line breaks become commas.
    if (text) onChangeText(text.split(/[\r\n]+/).join(", "));
    else showToast({ message: "Nothing to paste. Copy an address first." });
  }

  return (
    <TextField
      label="Address"
      placeholder="Type or paste address"
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="search"
      textContentType="fullStreetAddress"
      accessory={
        value === "" ? (
          <IconButton
            icon={ClipboardPaste}
            label="Paste"
            variant="plain"
            tone="secondary"
            onPress={pasteText}
          />
        ) : (
          <IconButton
            icon={CircleX}
            label="Clear"
            variant="plain"
            tone="secondary"
            onPress={() => onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
