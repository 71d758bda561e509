import Trash from "lucide-react-native/icons/trash-2";
import { useEffect, useRef, useState } from "react";
import { Keyboard, View, type ScrollView } from "react-native";

import { BulkEditSheet } from "../../components/BulkEditSheet";
import { DiscardGuard } from "../../components/DiscardGuard";
import { TagToggle } from "../../components/TagToggle";
import { PurposeInput } from "../../components/PurposeInput";
import {
  Button,
  ConfirmSheet,
  IconButton,
  navigateBack,
  Screen,
  Text,
  TextField,
} from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import { findHome, type Place } from "../../domain/profile";
import { MAX_NAME_LENGTH } from "../../domain/records/profile";
import { useProfile } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";
import { useSubscriptionGate } from "../../store/useSubscriptionGate";
import { HomeFields } from "./HomeFields";
import { LocationField } from "./LocationField";
import { createPlaceDraft, parsePlaceDraft, type PlaceDraft } from "./placeDraft";
import { useHomeOfficeAnswers } from "./useHomeOfficeAnswers";
import { useSavePlace } from "./useSavePlace";

export function PlaceForm({ place }: { place: Place | undefined }) {
  const { places } = useServices();
  const runSaveAction = useSaveAction();
  const runWhenSubscribed = useSubscriptionGate();
  const currentHome = findHome(useProfile());
  const [otherHome] = useState(currentHome?.id === place?.id ? undefined : currentHome);
  const { offer, savePlace } = useSavePlace(place);
  const scrollViewRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState(() => createPlaceDraft(place));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const answers = useHomeOfficeAnswers(draft.homeOfficeAnswers);
  const parsed = parsePlaceDraft(draft, answers.at(-1)?.answer !== null);
  const isCommuteEndpoint = draft.isHome && answers.at(-1)?.answer === false;
  const errors = isSubmitted ? parsed.errors : {};
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(createPlaceDraft(place));

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  function updateDraft(change: Partial<PlaceDraft>) {
    setDraft((current) => ({ ...current, ...change }));
  }

  function closeAfter(action: () => Promise<void>) {
    void runSaveAction(async () => {
      setIsSaving(true);
      await action().finally(() => setIsSaving(false));
      setIsSaved(true);
    });
  }

  function submitDraft() {
    const { fields } = parsed;
    setIsSubmitted(true);
    if (!fields) {
      Keyboard.dismiss();
      if (parsed.errors.location || parsed.errors.name) scrollViewRef.current?.scrollTo({ y: 0 });
      else scrollViewRef.current?.scrollToEnd();
      return;
    }
    const save = () => closeAfter(() => savePlace(fields, draft.isHome, answers));
    if (place || places.canAdd()) save();
    else runWhenSubscribed("places", save);
  }

  return (
    <Screen
      title={place ? "Edit place" : "Add a place"}
      backButton="close"
      scrollViewRef={scrollViewRef}
      contentClassName="gap-4"
      headerTrailing={
        place && (
          <IconButton
            icon={Trash}
            label="Delete place"
            tone="error"
            onPress={() => setIsDeleteOpen(true)}
          />
        )
      }
      footer={<Button label="Save" isLoading={isSaving || isSaved} onPress={submitDraft} />}
    >
      <LocationField
        location={draft.location}
        error={errors.location}
        onClear={() => updateDraft({ location: null })}
        onSelect={(location, suggestedName) =>
          updateDraft({ location, name: draft.name || suggestedName.slice(0, MAX_NAME_LENGTH) })
        }
      />
      <TextField
        label="Name"
        placeholder="Office, or a client’s name"
        autoCapitalize="words"
        returnKeyType="done"
        characterLimit={MAX_NAME_LENGTH}
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => updateDraft({ name })}
      />
      <View className="gap-1">
        <Text variant="label" tone="secondary">
          A drive here is usually
        </Text>
        <TagToggle
          label="A drive here is usually"
          value={draft.defaultTag}
          onChange={(defaultTag) => updateDraft({ defaultTag })}
        />
        {isCommuteEndpoint && (
          <Text variant="caption" tone="secondary">
            Commuting starts as Personal, whatever you choose here.
          </Text>
        )}
      </View>
      <PurposeInput
        label="Usual purpose"
        placeholder="Optional"
        hint="Filled in on each new leg that arrives here."
        value={draft.defaultNote}
        error={errors.defaultNote}
        onChangeText={(defaultNote) => updateDraft({ defaultNote })}
      />
      <HomeFields
        isHome={draft.isHome}
        otherHomeName={otherHome?.name}
        answers={answers}
        error={errors.homeOffice}
        onQuestionLayout={() => !place?.isHome && scrollViewRef.current?.scrollToEnd()}
        onHomeChange={(isHome) => updateDraft({ isHome })}
        onAnswer={(year, answer) =>
          updateDraft({ homeOfficeAnswers: { ...draft.homeOfficeAnswers, [year]: answer } })
        }
      />
      {place && (
        <ConfirmSheet
          isOpen={isDeleteOpen}
          title={`Delete “${place.name}”?`}
          message="Days you’ve already logged keep their stops and miles."
          confirmLabel="Delete"
          isDestructive
          isLoading={isSaving || isSaved}
          onConfirm={() => closeAfter(() => places.delete(place.id))}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
      <BulkEditSheet offer={offer} />
      <DiscardGuard hasUnsavedInput={hasChanges && !isSaved} />
    </Screen>
  );
}
