import type { ComponentProps } from "react";

import { MAX_NOTE_LENGTH } from "../domain/records/month";
import { TextField } from "./ui";

/** What fits on the narrowest phone. */
const CHARACTERS_PER_LINE = 24;

/** A text field that grows to show a purpose of up to `MAX_NOTE_LENGTH` characters. */
export function PurposeInput(props: ComponentProps<typeof TextField> & { value: string }) {
  return (
    <TextField
      characterLimit={MAX_NOTE_LENGTH}
      multiline
      numberOfLines={Math.floor(props.value.length / CHARACTERS_PER_LINE) + 1}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      {...props}
    />
  );
}
