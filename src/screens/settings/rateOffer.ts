import type { BulkEditRequest } from "../../components/useBulkEditOffer";
import { createRateEdit } from "../../domain/edits/bulkEdits";
import { formatRate } from "../../domain/format";

export function createRateOfferRequest(customRateMills: number | null): BulkEditRequest {
  const rate =
    customRateMills === null
      ? "the IRS rate for each date"
      : `${formatRate(customRateMills)} a mile`;
  return {
    edit: createRateEdit(),
    title: "Apply to past days?",
    message: `New days use ${rate}. Days you’ve already logged keep their rate unless you update them.`,
  };
}
