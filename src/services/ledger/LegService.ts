import { getMonthKey, listMonthsBack } from "../../domain/dates";
import { findLeg, type Month } from "../../domain/day";
import { editLeg, resetLeg, reuseRoute, type LegEdit } from "../../domain/edits/legEdits";
import type { Leg } from "../../domain/leg";
import { requireFound } from "../../domain/LedgerError";
import type { Geometry, MonthChanges } from "../../domain/records/month";
import { findEarlierLeg } from "../../domain/suggestions";
import type { LegResolver } from "../LegResolver";
import type { DayEditor } from "./DayEditor";
import type { Ledger } from "./Ledger";

/** Bounds the reads behind "last time's miles", so that they do not grow with the log. */
const HISTORY_MONTH_COUNT = 13;

export class LegService {
  constructor(
    private readonly ledger: Ledger,
    private readonly editor: DayEditor,
    private readonly legResolver: LegResolver,
  ) {}

  edit(leg: Leg, edit: LegEdit): Promise<void> {
    return this.updateLeg(leg, (current, month) => editLeg(month, current, edit));
  }

  retry(leg: Leg): Promise<void> {
    this.legResolver.allowRetry(leg);
    return this.updateLeg(leg, resetLeg);
  }

  /** The latest routed leg between the same two locations, within about a year before `leg`. */
  async findEarlierLeg(leg: Leg): Promise<Leg | undefined> {
    for (const month of listMonthsBack(leg.to.date, HISTORY_MONTH_COUNT)) {
      const earlierLeg = findEarlierLeg((await this.ledger.loadMonths([month])).days, leg);
      if (earlierLeg) return earlierLeg;
    }
    return undefined;
  }

  /** Gives `leg` the miles and the route of `earlierLeg`. */
  async reuseRoute(leg: Leg, earlierLeg: Leg): Promise<void> {
    const route = requireFound(earlierLeg.route ?? undefined, `route of leg ${earlierLeg.id}`);
    const geometry = await this.loadGeometry(earlierLeg);
    await this.updateLeg(leg, (current) => ({
      ...reuseRoute(current, route),
      geometries: geometry && [geometry],
    }));
  }

  /** `polylines[i]` draws `leg.alternatives[i]`. Undefined when the leg has no geometry or it is missing. */
  async loadGeometry(leg: Leg): Promise<Geometry | undefined> {
    const geometries = await this.ledger.loadGeometries(getMonthKey(leg.to.date));
    return geometries.find(({ id }) => id === leg.route?.geometryId);
  }

  private async updateLeg(
    leg: Leg,
    edit: (current: Leg, month: Month) => MonthChanges,
  ): Promise<void> {
    await this.editor.update(leg.to, (month) =>
      edit(requireFound(findLeg(month.days, leg.id), `leg ${leg.id}`), month),
    );
  }
}
