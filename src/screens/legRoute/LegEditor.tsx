import { useEffect } from "react";

import { DiscardGuard } from "../../components/DiscardGuard";
import { ReadOnlyNotice } from "../../components/ReadOnlyNotice";
import { TagToggle } from "../../components/TagToggle";
import { Button, navigateBack, Screen, Text, TextField } from "../../components/ui";
import type { Day } from "../../domain/day";
import type { Leg } from "../../domain/leg";
import { isVehicleEditable } from "../../domain/profile";
import { useProfile } from "../../store/ledgerHooks";
import { useAllowances } from "../../store/useAllowances";
import { LegMap } from "./LegMap";
import { LegStatusNotice } from "./LegStatusNotice";
import { LegSummary } from "./LegSummary";
import { LegTitle } from "./LegTitle";
import { ManualMilesField } from "./ManualMilesField";
import { PurposeField } from "./PurposeField";
import { RouteList } from "./RouteList";
import { useLegForm } from "./useLegForm";
import { useLoadAlternatives } from "./useLoadAlternatives";

interface LegEditorProps {
  day: Day;
  leg: Leg;
  startsManual: boolean;
}

export function LegEditor({ day, leg, startsManual }: LegEditorProps) {
  const allowances = useAllowances();
  const vehicle = useProfile().vehicles.find(({ id }) => id === day.vehicleId);
  const isEditable = vehicle !== undefined && isVehicleEditable(vehicle, allowances);
  const form = useLegForm(leg, startsManual);
  useLoadAlternatives(leg);
  const sectionProps = { leg, form, isEditable };

  // In an effect, so that DiscardGuard has seen the save before the screen closes.
  useEffect(() => {
    if (form.isSaved) navigateBack();
  }, [form.isSaved]);

  return (
    <Screen
      headerCenter={<LegTitle leg={leg} />}
      footer={
        <>
          <LegSummary day={day} leg={leg} form={form} />
          {isEditable && <Button label="Save" onPress={form.save} />}
        </>
      }
    >
      {!isEditable && <ReadOnlyNotice />}
      <LegMap {...sectionProps} />
      <LegStatusNotice {...sectionProps} />
      <RouteList {...sectionProps} />
      {(isEditable || form.isManual) && <ManualMilesField {...sectionProps} />}
      <TagToggle
        label="Business or personal"
        value={leg.tag}
        onChange={form.selectTag}
        isDisabled={!isEditable}
      />
      {leg.isCommute && (
        <Text variant="caption" tone="secondary" className="px-1 pb-1">
          Marked as commuting. Driving between home and work is generally not deductible.
        </Text>
      )}
      <PurposeField {...sectionProps} />
      {(leg.tag === "business" || form.isEdited("tolls")) && (
        <TextField
          className="pt-2"
          label="Parking and tolls"
          prefix="$"
          placeholder="0.00"
          hint="Deductible on a business leg, on top of the mileage."
          inputMode="decimal"
          editable={isEditable}
          {...form.getFieldProps("tolls")}
        />
      )}
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}
