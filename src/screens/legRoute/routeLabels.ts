import { formatMiles } from "../../domain/format";
import { convertMetersToTenths } from "../../domain/money";

/** `7.4 mi` */
export function formatRouteDistance(distanceM: number): string {
  return `${formatMiles(convertMetersToTenths(distanceM))} mi`;
}

/** `12 min`, `2 hr 5 min` */
export function formatRouteDuration(durationS: number): string {
  const totalMinutes = Math.max(Math.round(durationS / 60), 1);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return [hours && `${hours} hr`, minutes && `${minutes} min`].filter(Boolean).join(" ");
}
