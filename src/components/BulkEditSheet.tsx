import { useState } from "react";
import { View } from "react-native";

import { getYear } from "../domain/dates";
import type { EditImpact } from "../domain/edits/bulkEdits";
import { formatCount, formatDollarChange, formatMonthList } from "../domain/format";
import { sumBy } from "../domain/money";
import { useToday } from "../store/ledgerHooks";
import { useServices } from "../store/ServicesContext";
import { Banner, CheckboxRow, ConfirmSheet, showToast, Text } from "./ui";
import type { BulkEditOffer } from "./useBulkEditOffer";
import { useSaveAction } from "./useSaveAction";

function formatImpact({
  dayCount,
  retaggedLegCount,
  reroutedLegCount,
  isEstimate,
}: EditImpact): string {
  return [
    formatCount(dayCount, "day"),
    retaggedLegCount > 0 && `${formatCount(retaggedLegCount, "leg")} retagged`,
    reroutedLegCount > 0 && `${formatCount(reroutedLegCount, "leg")} to route again`,
    isEstimate && "Estimate",
  ]
    .filter(Boolean)
    .join(" · ");
}

/** The change in dollars is unknown until the rerouted legs have their miles. */
function formatChange(impacts: EditImpact[]): string | undefined {
  if (impacts.some((impact) => impact.reroutedLegCount > 0)) return undefined;
  return formatDollarChange(sumBy(impacts, (impact) => impact.changeCents));
}

/** Lists each year that an edit would change. Only the current year starts selected. */
export function BulkEditSheet({ offer }: { offer: BulkEditOffer | null }) {
  return offer && <OpenBulkEditSheet key={offer.title} {...offer} />;
}

function OpenBulkEditSheet({ edit, title, message, preview, onClose }: BulkEditOffer) {
  const { bulkEdits, adapters } = useServices();
  const runSaveAction = useSaveAction();
  const currentYear = getYear(useToday());
  const [selectedYears, setSelectedYears] = useState([currentYear]);
  const [isApplying, setIsApplying] = useState(false);
  const selectedImpacts = preview.years.filter(({ year }) => selectedYears.includes(year));
  const dayCount = sumBy(selectedImpacts, (impact) => impact.dayCount);
  const totalChange = formatChange(selectedImpacts);

  function toggleYear(year: number) {
    setSelectedYears((years) =>
      years.includes(year) ? years.filter((other) => other !== year) : [...years, year],
    );
  }

  async function applyEdit() {
    setIsApplying(true);
    await runSaveAction(async () => {
      await bulkEdits.apply(
        edit,
        selectedImpacts.map(({ year }) => year),
      );
      adapters.haptics.playFeedback("success");
      showToast({ tone: "success", message: `Updated ${formatCount(dayCount, "day")}` });
      onClose();
    });
    setIsApplying(false);
  }

  return (
    <ConfirmSheet
      isOpen
      title={title}
      message={message}
      confirmLabel={dayCount === 0 ? "Choose a year" : `Update ${formatCount(dayCount, "day")}`}
      cancelLabel="Leave past days as they are"
      isConfirmDisabled={dayCount === 0}
      isLoading={isApplying}
      onConfirm={applyEdit}
      onClose={onClose}
    >
      <View className="gap-2">
        {preview.years.map((impact) => (
          <CheckboxRow
            key={impact.year}
            title={String(impact.year)}
            subtitle={formatImpact(impact)}
            value={formatChange([impact])}
            isChecked={selectedYears.includes(impact.year)}
            onPress={() => toggleYear(impact.year)}
          />
        ))}
      </View>
      {totalChange === undefined ? (
        <Text variant="caption" tone="secondary">
          Legs to and from the new address get new routes, and count as 0 miles until they have one.
        </Text>
      ) : (
        <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text tone="secondary">
            {selectedImpacts.some((impact) => impact.isEstimate) ? "Estimated change" : "Change"} in
            deduction
          </Text>
          <Text variant="figure">{totalChange}</Text>
        </View>
      )}
      {preview.years.some(({ year }) => year < currentYear) && (
        <Text variant="caption" tone="secondary">
          Leave a year unchecked if you’ve already filed its tax return.
        </Text>
      )}
      {preview.missingMonths.length > 0 && (
        <Banner
          tone="warning"
          title="Some days can’t be updated"
          message={`Couldn’t open ${formatMonthList(preview.missingMonths)}.`}
        />
      )}
    </ConfirmSheet>
  );
}
