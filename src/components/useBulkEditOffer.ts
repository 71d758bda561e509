import { useCallback, useState } from "react";

import type { MonthEdit } from "../domain/edits/context";
import type { BulkEditPreview } from "../services/ledger/BulkEditService";
import { useServices } from "../store/ServicesContext";

export interface BulkEditRequest {
  edit: MonthEdit;
  title: string;
  message: string;
}

export interface BulkEditOffer extends BulkEditRequest {
  preview: BulkEditPreview;
  onClose: () => void;
}

/**
 * `showOffer` previews an edit of past days and sets `offer`, which a `BulkEditSheet` shows. It
 * resolves to true once that sheet closes, or to false at once if no day would change.
 */
export function useBulkEditOffer() {
  const { bulkEdits } = useServices();
  const [offer, setOffer] = useState<BulkEditOffer | null>(null);

  const showOffer = useCallback(
    async (request: BulkEditRequest): Promise<boolean> => {
      const preview = await bulkEdits.preview(request.edit);
      if (preview.years.length === 0 && preview.missingMonths.length === 0) return false;
      await new Promise<void>((onClose) => setOffer({ ...request, preview, onClose }));
      setOffer(null);
      return true;
    },
    [bulkEdits],
  );
  return { offer, showOffer };
}
