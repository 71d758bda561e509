import { getYear, type MonthKey } from "../../domain/dates";
import { measureImpact, type EditImpact } from "../../domain/edits/bulkEdits";
import { previewChanges, type MonthEdit } from "../../domain/edits/context";
import { groupBy } from "../../domain/groupBy";
import { hasChanges } from "../../domain/records/version";
import type { Ledger } from "./Ledger";

export interface BulkEditPreview {
  /** The years in which something would change, latest first. */
  years: (EditImpact & { year: number })[];
  /** Months that could not be read. The edit leaves them out. */
  missingMonths: MonthKey[];
}

/** Previews and applies an edit of `domain/edits/bulkEdits` across the log, such as "Apply to past days". */
export class BulkEditService {
  constructor(private readonly ledger: Ledger) {}

  async preview(edit: MonthEdit): Promise<BulkEditPreview> {
    const { months, missingMonths } = await this.loadMonths(() => true);
    const context = await this.ledger.getEditContext();
    const years: BulkEditPreview["years"] = [];
    for (const [year, yearMonths] of groupBy(months, getYear)) {
      const before = await Promise.all(yearMonths.map((month) => this.ledger.getMonth(month)));
      const after = before.map((month) => {
        const changes = edit(month, context);
        return hasChanges(changes) ? previewChanges(month, changes) : month;
      });
      const impact = measureImpact(
        before.flatMap(({ days }) => days),
        after.flatMap(({ days }) => days),
      );
      if (impact.dayCount > 0) years.unshift({ year, ...impact });
    }
    return { years, missingMonths };
  }

  /** Each month is one atomic write. The edits are idempotent, so a retry finishes an interrupted run. */
  async apply(edit: MonthEdit, years: number[]): Promise<void> {
    const { months } = await this.loadMonths((month) => years.includes(getYear(month)));
    for (const month of months) await this.ledger.updateMonth(month, edit);
  }

  private async loadMonths(includesMonth: (month: MonthKey) => boolean) {
    const storedMonths = (await this.ledger.listMonths()).filter(includesMonth);
    const { missingMonths } = await this.ledger.loadMonths(storedMonths);
    return {
      months: storedMonths.filter((month) => !missingMonths.includes(month)),
      missingMonths,
    };
  }
}
