import { useState } from "react";
import { View } from "react-native";
import { Directions, Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";

import { Button, mergeClassNames, Screen, Text } from "../../components/ui";
import { ExistingLogGate } from "./ExistingLogGate";
import { ChainIllustration, ReportIllustration, RoutesIllustration } from "./Illustrations";
import { EMPTY_SETUP_DRAFT, SetupForm } from "./SetupForm";

const PANELS = [
  {
    title: "Chain your stops",
    message:
      "Add each stop with one tap. Mileage Ledger links it to the last one and calculates the miles. No GPS tracking.",
    Illustration: ChainIllustration,
  },
  {
    title: "Pick your route",
    message:
      "The shortest route is proposed for every leg. Drove another way? Choose it with one tap.",
    Illustration: RoutesIllustration,
  },
  {
    title: "Reports for tax time",
    message:
      "Your deduction adds up by week, month and year. There’s no account: your log stays on your iPhone and in your own iCloud.",
    Illustration: ReportIllustration,
  },
];

export function OnboardingScreen() {
  return (
    <ExistingLogGate>
      <OnboardingSteps />
    </ExistingLogGate>
  );
}

function OnboardingSteps() {
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState(EMPTY_SETUP_DRAFT);
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const showPreviousStep = () => setStepIndex(Math.max(stepIndex - 1, 0));

  const panel = PANELS[stepIndex];
  if (!panel) return <SetupForm draft={draft} onChange={setDraft} onBack={showPreviousStep} />;

  const swipe = Gesture.Race(
    Gesture.Fling().direction(Directions.LEFT).runOnJS(true).onEnd(showNextStep),
    Gesture.Fling().direction(Directions.RIGHT).runOnJS(true).onEnd(showPreviousStep),
  );
  return (
    <Screen
      title="Mileage Ledger"
      headerLeading={stepIndex === 0 ? null : undefined}
      onBack={showPreviousStep}
      headerTrailing={
        <Button
          variant="ghost"
          size="medium"
          label="Skip"
          className="px-1.5"
          onPress={() => setStepIndex(PANELS.length)}
        />
      }
      contentClassName="justify-center"
      footer={
        <>
          <PageIndicator pageIndex={stepIndex} />
          <Button label="Continue" onPress={showNextStep} />
        </>
      }
    >
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <Animated.View key={stepIndex} entering={FadeIn.duration(220)}>
            <View aria-hidden className="overflow-hidden rounded-sheet border border-line bg-card">
              <panel.Illustration />
            </View>
            <View className="min-h-36 gap-2 px-2 pt-7">
              <Text role="heading" variant="title" className="text-center">
                {panel.title}
              </Text>
              <Text tone="secondary" className="text-center">
                {panel.message}
              </Text>
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

function PageIndicator({ pageIndex }: { pageIndex: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${PANELS.length}`}
      className="flex-row justify-center gap-1.5 pb-1"
    >
      {PANELS.map(({ title }, index) => (
        <View
          key={title}
          className={mergeClassNames(
            "h-2 rounded-full",
            index === pageIndex ? "w-6 bg-accent" : "w-2 bg-line-strong",
          )}
        />
      ))}
    </View>
  );
}
