import { useEffect } from "react";

import { getYear } from "../../domain/dates";
import { mergeHomeOfficeAnswers } from "../../domain/homeOffice";
import { useLedger, useProfile, useToday } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";

export type YearAnswer = ReturnType<typeof mergeHomeOfficeAnswers>[number];

/** The answers for the current year and each earlier one with logged days, oldest first. */
export function useHomeOfficeAnswers(newAnswers: Record<number, boolean>): YearAnswer[] {
  const { ledger } = useServices();
  const currentYear = getYear(useToday());
  const storedMonths = useLedger((state) => state.storedMonths) ?? [];
  useEffect(() => {
    ledger.listMonths().catch(() => {
      // Without the list of months, only the current year is asked for.
    });
  }, [ledger]);

  const earlierYears = storedMonths.map(getYear).filter((year) => year < currentYear);
  return mergeHomeOfficeAnswers(useProfile(), [...new Set(earlierYears), currentYear], newAnswers);
}
