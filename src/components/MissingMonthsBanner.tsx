import { router } from "expo-router";

import type { MonthKey } from "../domain/dates";
import { formatMonthList } from "../domain/format";
import { Banner } from "./ui";

/** Renders nothing while `months` is empty. */
export function MissingMonthsBanner({ title, months }: { title: string; months: MonthKey[] }) {
  if (months.length === 0) return null;
  return (
    <Banner
      tone="error"
      title={title}
      message={`${formatMonthList(months)} can’t be read, so ${months.length === 1 ? "its" : "their"} miles are missing here. Nothing has been deleted.`}
      action={{ label: "Open Settings", onPress: () => router.push("/settings") }}
    />
  );
}
