import type { Ad, AdPlacement, Ads } from "../../src/platform/ads";

/** Empty unless `source` is set. */
export class FakeAds implements Ads {
  source: Ads | null = null;

  getAd(placement: AdPlacement): Ad | null {
    return this.source?.getAd(placement) ?? null;
  }
}
