import Landmark from "lucide-react-native/icons/landmark";

import { showToast } from "../../components/ui";
import type { BulkEditRequest } from "../../components/useBulkEditOffer";
import { useSaveAction } from "../../components/useSaveAction";
import { createIrsRateEdit } from "../../domain/edits/bulkEdits";
import { formatCount, formatDateRange, formatRate } from "../../domain/format";
import type { RateGroup } from "../../domain/review";
import { useServices } from "../../store/ServicesContext";
import { ReviewCard } from "./ReviewCard";

const RATE_NAMES = { custom: "a custom", estimate: "an estimated", irs: "an earlier" };

interface RateGroupCardProps {
  group: RateGroup;
  showOffer: (request: BulkEditRequest) => Promise<unknown>;
}

export function RateGroupCard({ group: { rate, irsRate, days }, showOffer }: RateGroupCardProps) {
  const { rates } = useServices();
  const runSaveAction = useSaveAction();
  const [firstDay] = days;
  if (!firstDay) return null;
  const dates = formatDateRange(firstDay.date, (days.at(-1) ?? firstDay).date);
  const isIrsRateEstimated = irsRate.rateSource === "estimate";
  const isAwaitingIrsRate =
    isIrsRateEstimated && rate.rateSource === "estimate" && rate.rateMills === irsRate.rateMills;
  const irsRateText = `The IRS rate is ${isIrsRateEstimated ? "estimated at " : ""}${formatRate(irsRate.rateMills)}`;

  function offerIrsRate() {
    const dayIds = new Set(days.map(({ id }) => id));
    return showOffer({
      edit: createIrsRateEdit((day) => dayIds.has(day.id)),
      title: "Use the IRS rate?",
      message: `These days change from ${formatRate(rate.rateMills)} to ${formatRate(irsRate.rateMills)} a mile. Your rate for new days stays as it is in Settings.`,
    });
  }

  async function checkForIrsRate() {
    const result = await rates.refreshIrsRates();
    if (result === "updated") {
      showToast({ tone: "success", message: "The IRS rates are updated" });
    } else if (result === "unchanged") {
      showToast({ tone: "neutral", message: "There’s no new rate yet. Check again later." });
    } else {
      showToast({ tone: "error", message: "Couldn’t check for the rate. Try again later." });
    }
  }

  return (
    <ReviewCard
      icon={Landmark}
      title={`${formatCount(days.length, "day")} at ${RATE_NAMES[rate.rateSource]} ${formatRate(rate.rateMills)}`}
      subtitle={`${dates} · ${isAwaitingIrsRate ? "The app doesn’t have this year’s rate yet" : irsRateText}`}
      actions={[
        isAwaitingIrsRate
          ? { label: "Check for the IRS rate", onPress: () => void runSaveAction(checkForIrsRate) }
          : { label: "Use the IRS rate", onPress: () => void runSaveAction(offerIrsRate) },
      ]}
    />
  );
}
