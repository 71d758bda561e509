import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useMemo } from "react";

import { formatCount } from "../domain/format";
import { sumBy } from "../domain/money";
import type { Report } from "../domain/report";
import { buildReview, countReviewItems } from "../domain/review";
import { useLedger } from "../store/ledgerHooks";
import { formatReviewTitle, REVIEW_REASONS } from "./reviewText";
import { ListRow } from "./ui";

/** Names the most urgent thing to check in `report`, and opens the review list. Renders nothing without one. */
export function ReviewRow({ report: { days, period, vehicleId } }: { report: Report }) {
  const irsRates = useLedger((state) => state.irsRates);
  const [first, ...others] = useMemo(
    () => countReviewItems(buildReview(days, irsRates)),
    [days, irsRates],
  );
  if (!first) return null;
  const otherCount = sumBy(others, ({ count }) => count);

  return (
    <ListRow
      icon={TriangleAlert}
      iconTone="warning"
      title={formatReviewTitle(first.kind, first.count)}
      subtitle={
        otherCount > 0
          ? `And ${formatCount(otherCount, "more thing")} to check`
          : REVIEW_REASONS[first.kind]
      }
      onPress={() =>
        router.push({ pathname: "/review", params: { ...period, ...(vehicleId && { vehicleId }) } })
      }
    />
  );
}
