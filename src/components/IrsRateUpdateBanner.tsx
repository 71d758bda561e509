import Landmark from "lucide-react-native/icons/landmark";
import { useState } from "react";

import { createIrsRateEdit } from "../domain/edits/bulkEdits";
import { isIrsRateOutdated } from "../domain/outdatedRates";
import { useLedger, useRecentDays } from "../store/ledgerHooks";
import { BulkEditSheet } from "./BulkEditSheet";
import { Banner } from "./ui";
import { useBulkEditOffer, type BulkEditRequest } from "./useBulkEditOffer";
import { useSaveAction } from "./useSaveAction";

/** Gives the table's rate to the days that were logged before the app knew it. */
export const IRS_RATE_UPDATE_REQUEST: BulkEditRequest = {
  edit: createIrsRateEdit(isIrsRateOutdated),
  title: "Apply to past days?",
  message: "These days were logged before the app had their IRS rate.",
};

/** Shown while a recent day has an IRS rate or estimate that the table has since replaced. */
export function IrsRateUpdateBanner({ className }: { className?: string }) {
  const irsRates = useLedger((state) => state.irsRates);
  const hasOutdatedDay = useRecentDays().some((day) => isIrsRateOutdated(day, irsRates));
  const [isDismissed, setIsDismissed] = useState(false);
  const { offer, showOffer } = useBulkEditOffer();
  const runSaveAction = useSaveAction();

  return (
    <>
      {hasOutdatedDay && !isDismissed && (
        <Banner
          tone="accent"
          icon={Landmark}
          title="The IRS has a new rate"
          message="Some of your days still use the earlier one."
          action={{
            label: "Review the change",
            onPress: () => runSaveAction(() => showOffer(IRS_RATE_UPDATE_REQUEST)),
          }}
          onDismiss={() => setIsDismissed(true)}
          className={className}
        />
      )}
      <BulkEditSheet offer={offer} />
    </>
  );
}
