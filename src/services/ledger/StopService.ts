import { findDay, type DayKey } from "../../domain/day";
import { getArrivalAtMinute } from "../../domain/edits/arrival";
import * as stopEdits from "../../domain/edits/stopEdits";
import { getStopLocation, type StopLocation } from "../../domain/location";
import type { Stop } from "../../domain/records/month";
import { canStartFrom } from "../../domain/suggestions";
import type { DayEditor } from "./DayEditor";

interface AddStopInput extends Omit<stopEdits.NewStop, "id"> {
  /** Pass the same id for a repeated tap, so that it adds one stop. */
  id?: string;
  /** The time that the user set. Without it and `arrival`, the stop is appended at the default time. */
  minuteOfDay?: number;
}

export class StopService {
  constructor(private readonly editor: DayEditor) {}

  async add({ id, minuteOfDay, ...input }: AddStopInput): Promise<void> {
    await this.editor.update(input, (month, context) => {
      const lastStop = findDay(month.days, input)?.stops.at(-1);
      const arrival =
        minuteOfDay === undefined
          ? input.arrival
          : getArrivalAtMinute(input.date, minuteOfDay, lastStop, context);
      return stopEdits.addStop(month, { ...input, id: id ?? context.createId(), arrival }, context);
    });
  }

  /** Starts a day that has no leg at midnight, where the previous day ended. */
  async startFromPreviousStop({ date, vehicleId }: DayKey, previousStop: Stop): Promise<void> {
    await this.editor.update({ date, vehicleId }, (month, context) => {
      const stops = findDay(month.days, { date, vehicleId })?.stops ?? [];
      if (!canStartFrom(previousStop, stops)) return {};
      const arrival = {
        ...getArrivalAtMinute(date, 0, undefined, context),
        isTimeApproximate: true,
      };
      const location = getStopLocation(previousStop);
      return stopEdits.addStop(
        month,
        { id: context.createId(), date, vehicleId, location, arrival },
        context,
      );
    });
  }

  /** Resolves to the argument of `restore`. */
  async delete(stop: Stop): Promise<stopEdits.StopDeletion> {
    const monthBefore = await this.editor.update(stop, (month) =>
      stopEdits.deleteStop(month, stop.id),
    );
    return stopEdits.planStopDeletion(monthBefore, stop.id);
  }

  async restore(deletion: stopEdits.StopDeletion): Promise<void> {
    await this.editor.update(deletion, (month) => stopEdits.restoreStop(month, deletion));
  }

  async move(stop: Stop, targetIndex: number): Promise<void> {
    await this.editor.update(stop, (month) => stopEdits.moveStop(month, stop.id, targetIndex));
  }

  async setArrivalMinute(stop: Stop, minuteOfDay: number): Promise<void> {
    await this.editor.update(stop, (month) =>
      stopEdits.setArrivalMinute(month, stop.id, minuteOfDay),
    );
  }

  async setLocation(stop: Stop, location: StopLocation): Promise<void> {
    await this.editor.update(stop, (month, context) =>
      stopEdits.setStopLocation(month, stop.id, location, context),
    );
  }

  async rename(stop: Stop, label: string): Promise<void> {
    await this.editor.update(stop, (month) => stopEdits.renameStop(month, stop.id, label));
  }

  async confirmAddress(stop: Stop): Promise<void> {
    await this.editor.update(stop, (month) => stopEdits.confirmStopAddress(month, stop.id));
  }
}
