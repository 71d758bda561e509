import { getLocalTime, type TimeZone } from "../../domain/dates";
import { FREE_PLACE_LIMIT } from "../../domain/entitlement";
import { formatDate } from "../../domain/format";
import type { Product } from "../../platform/billing";
import type { SubscriptionState } from "../../services/subscription/SubscriptionService";
import type { PaidFeature } from "../../store/useSubscriptionGate";

interface Headline {
  title: string;
  message: string;
}

const FEATURE_HEADLINES: Record<PaidFeature, Headline> = {
  reminders: {
    title: "Never forget a stop",
    message: "Arrival reminders come with a subscription.",
  },
  schedule: {
    title: "Reports that send themselves",
    message: "Scheduled reports come with a subscription.",
  },
  email: { title: "Email this report", message: "Reports by email come with a subscription." },
  export: { title: "Share your log as a CSV", message: "CSV export comes with a subscription." },
  pdf: { title: "Share your log as a PDF", message: "The PDF log comes with a subscription." },
  places: {
    title: "Save more places",
    message: `The free plan holds ${FREE_PLACE_LIMIT} places. A subscription has no limit.`,
  },
  vehicles: {
    title: "Log every vehicle",
    message: "The free plan covers one vehicle. A subscription covers them all.",
  },
};

export function getHeadline(
  { status, entitlement }: SubscriptionState,
  timeZone: TimeZone,
  requestedFeature?: PaidFeature,
): Headline {
  const formatDay = (isoTime?: string) =>
    isoTime ? formatDate(getLocalTime(Date.parse(isoTime), timeZone).date) : "the renewal date";
  const endDay = formatDay(entitlement.expiresAt);
  const isEnding = entitlement.willRenew === false;

  if (requestedFeature) return FEATURE_HEADLINES[requestedFeature];
  switch (status) {
    case "free":
      return {
        title: "Be ready at tax time",
        message: "Logging and on-screen reports stay free. A\u00A0subscription\u00A0adds:",
      };
    case "trial":
      return {
        title: "Your free trial is on",
        message: isEnding
          ? `It ends on ${endDay}, and you won’t be charged.`
          : `Your yearly subscription starts on ${endDay}, unless you cancel at least a day before.`,
      };
    case "subscriber":
      return {
        title: "You’re subscribed",
        message: `Your yearly subscription ${isEnding ? "ends" : "renews"} on ${endDay}.`,
      };
    case "grace":
      return {
        title: "Your payment didn’t go through",
        message: `Everything works until ${formatDay(entitlement.gracePeriodEndsAt)}. Update the payment method of your Apple Account to stay subscribed.`,
      };
    case "lapsed":
      return {
        title: "Your subscription has ended",
        message: `It ended on ${endDay}. Your whole log is still here. Extra vehicles are read-only, and reminders and scheduled reports are paused.`,
      };
  }
}

export function formatRenewalTerms({ displayPrice, trialDayCount }: Product): string {
  const firstCharge = trialDayCount
    ? `Your Apple Account is charged ${displayPrice} when the ${trialDayCount}-day trial ends`
    : `Your Apple Account is charged ${displayPrice} when you subscribe`;
  return `${firstCharge}, and again each year. To stop it renewing, cancel in your Apple Account’s subscriptions at least 24 hours before.`;
}
