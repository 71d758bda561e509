import { router } from "expo-router";

import { useDayKeyParams } from "../../components/useDayKeyParams";
import { formatDate } from "../../domain/format";
import { NotFoundScreen } from "../notFound/NotFoundScreen";
import { DayEditorView } from "./DayEditorView";

/** Any logged or past day, in Today's layout. */
export function DayScreen() {
  const dayKey = useDayKeyParams();
  if (!dayKey) return <NotFoundScreen />;
  return (
    <DayEditorView
      dayKey={dayKey}
      isHomeScreen={false}
      title={formatDate(dayKey.date)}
      subtitle={formatDate(dayKey.date, "EEEE")}
      onVehicleChange={(vehicleId) => router.setParams({ vehicleId })}
    />
  );
}
