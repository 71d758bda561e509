import { getMonthKey, type IsoDate } from "../../domain/dates";
import { findDay, type Day, type DayKey } from "../../domain/day";
import { previewChanges, type MonthEdit } from "../../domain/edits/context";
import { moveDay, repeatDay } from "../../domain/edits/dayEdits";
import { requireFound } from "../../domain/LedgerError";
import type { DayEditor } from "./DayEditor";
import type { Ledger } from "./Ledger";

/** The day that receives stops. `before` is undefined when it has none yet. */
export interface DayPreview {
  before: Day | undefined;
  after: Day;
}

function createMoveEdit(source: Day, vehicleId: string): MonthEdit {
  return (month) =>
    moveDay(month, requireFound(findDay(month.days, source), `day ${source.id}`), vehicleId);
}

export class DayService {
  constructor(
    private readonly ledger: Ledger,
    private readonly editor: DayEditor,
  ) {}

  previewRepeat(source: Day, date: IsoDate): Promise<DayPreview> {
    return this.previewEdit({ date, vehicleId: source.vehicleId }, (month, context) =>
      repeatDay(month, source, date, context),
    );
  }

  /** Each date is one atomic write. Repeating onto a date again adds nothing, so a retry is safe. */
  async repeat(source: Day, dates: IsoDate[]): Promise<void> {
    const geometryIds = source.legs.map((leg) => leg.route?.geometryId);
    const monthGeometries = await this.ledger.loadGeometries(getMonthKey(source.date));
    const geometries = monthGeometries.filter(({ id }) => geometryIds.includes(id));
    for (const date of dates) {
      await this.editor.update({ date, vehicleId: source.vehicleId }, (month, context) => ({
        ...repeatDay(month, source, date, context),
        geometries,
      }));
    }
  }

  previewMove(source: Day, vehicleId: string): Promise<DayPreview> {
    return this.previewEdit({ date: source.date, vehicleId }, createMoveEdit(source, vehicleId));
  }

  async move(source: Day, vehicleId: string): Promise<void> {
    await this.editor.update(source, (month, context) => {
      this.editor.assertEditable(context.profile, vehicleId);
      return createMoveEdit(source, vehicleId)(month, context);
    });
  }

  /** The user has checked a day that sync combined from two devices. */
  async confirmMerge(day: Day): Promise<void> {
    await this.ledger.updateMonth(getMonthKey(day.date), () => ({
      mergeFlags: [{ id: day.id, isRaised: false }],
    }));
  }

  private async previewEdit(targetKey: DayKey, edit: MonthEdit): Promise<DayPreview> {
    const month = await this.ledger.getMonth(getMonthKey(targetKey.date));
    const { days } = previewChanges(month, edit(month, await this.ledger.getEditContext()));
    return {
      before: findDay(month.days, targetKey),
      after: requireFound(findDay(days, targetKey), `day on ${targetKey.date}`),
    };
  }
}
