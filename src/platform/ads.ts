export type AdPlacement = "today" | "reports";

export interface Ad {
  headline: string;
  body: string;
}

export interface Ads {
  /** Returns the banner for `placement`, or null if there is none. */
  getAd(placement: AdPlacement): Ad | null;
}

const SUBSCRIPTION_ADS: Record<AdPlacement, Ad> = {
  today: { headline: "Never forget a stop", body: "Get arrival reminders" },
  reports: { headline: "Send this to your accountant", body: "Get CSV, PDF and emailed reports" },
};

/** Advertises the app's own subscription, with no request and no tracking. */
export const subscriptionAds: Ads = { getAd: (placement) => SUBSCRIPTION_ADS[placement] };
