import Mail from "lucide-react-native/icons/mail";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";

import { MAX_RECIPIENT_COUNT } from "../../contract/api";
import { parseRecipients } from "../domain/schedule/recipients";
import { Button, IconButton, TextField } from "./ui";

export type RecipientForm = ReturnType<typeof useRecipientForm>;

/** Shows `savedRecipients` until the user edits them. Errors appear after the first `validate`. */
export function useRecipientForm(savedRecipients: string[]) {
  const [editedTexts, setTexts] = useState<string[] | null>(null);
  const [wasValidated, setWasValidated] = useState(false);
  const texts = editedTexts ?? (savedRecipients.length > 0 ? savedRecipients : [""]);
  const result = parseRecipients(texts);

  return {
    texts,
    setTexts,
    errors: wasValidated && !result.ok ? result.messages : [],
    isEdited: texts.filter(Boolean).join() !== savedRecipients.join(),
    /** Returns the recipients, or null when a field is invalid. */
    validate(): string[] | null {
      setWasValidated(true);
      return result.ok ? result.recipients : null;
    },
    reset() {
      setTexts(null);
      setWasValidated(false);
    },
  };
}

export function RecipientFields({ form: { texts, setTexts, errors } }: { form: RecipientForm }) {
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addField() {
    setAddedIndex(texts.length);
    setTexts([...texts, ""]);
  }

  return (
    <View className="gap-2">
      {texts.map((text, index) => (
        <TextField
          key={index}
          label={`Recipient ${index + 1}`}
          isLabelHidden
          placeholder="name@example.com"
          icon={Mail}
          keyboardType="email-address"
          textContentType="emailAddress"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={index === addedIndex}
          returnKeyType="done"
          value={text}
          error={errors[index]}
          onChangeText={(newText) =>
            setTexts(texts.map((other, otherIndex) => (otherIndex === index ? newText : other)))
          }
          accessory={
            texts.length > 1 && (
              <IconButton
                icon={X}
                label={`Remove recipient ${index + 1}`}
                variant="plain"
                tone="secondary"
                onPress={() => setTexts(texts.filter((_, otherIndex) => otherIndex !== index))}
              />
            )
          }
        />
      ))}
      {texts.length < MAX_RECIPIENT_COUNT && (
        <Button
          variant="ghost"
          size="medium"
          icon={Plus}
          label="Add a recipient"
          className="self-start"
          onPress={addField}
        />
      )}
    </View>
  );
}
