import { replaceEqualDeep } from "@tanstack/react-query";

import type { IrsRateTable } from "../../../contract/irsRates";
import type { MonthKey } from "../../domain/dates";
import { deriveMonth, type Day, type Month } from "../../domain/day";
import type { DocumentProblem } from "../../domain/LedgerError";
import type { Profile } from "../../domain/profile";
import type { MonthRecords } from "../../domain/records/month";

export type MonthState = ({ status: "ready" } & Month) | { status: DocumentProblem };

export interface LedgerState {
  /** The state of the profile document. `profile` means nothing until this is `ready`. */
  status: "loading" | "ready" | DocumentProblem;
  profile: Profile;
  /** Only the months that have been loaded. */
  months: Readonly<Record<MonthKey, MonthState>>;
  /** Every month that has a document, oldest first. Null until `Ledger.listMonths` is called. */
  storedMonths: MonthKey[] | null;
  irsRates: IrsRateTable;
}

export interface LoadedDays {
  /** In the order of the requested months, and by date within each. */
  days: Day[];
  /** Requested months that could not be read. */
  missingMonths: MonthKey[];
}

/** Unchanged days and legs keep their identity from `previous`, so that their components do not render again. */
export function deriveMonthState(
  records: MonthRecords,
  previous: MonthState | undefined,
): { status: "ready" } & Month {
  if (previous?.status !== "ready") return { status: "ready", ...deriveMonth(records) };
  if (previous.records === records) return previous;
  const previousDays = new Map(previous.days.map((day) => [day.id, day]));
  const days = deriveMonth(records).days.map((day) =>
    replaceEqualDeep(previousDays.get(day.id), day),
  );
  return { status: "ready", records, days };
}

/** `states[i]` is the state of `months[i]`, or undefined while it loads. */
export function collectDays(months: MonthKey[], states: (MonthState | undefined)[]): LoadedDays {
  return {
    days: states.flatMap((state) => (state?.status === "ready" ? state.days : [])),
    missingMonths: months.filter(
      (_, index) => states[index] !== undefined && states[index].status !== "ready",
    ),
  };
}
