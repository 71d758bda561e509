import type { Ad, AdPlacement, Ads } from "../../src/platform/ads";

/** Empty unless `setSource` hands in other ads. */
export class FakeAds implements Ads {
  private source: Ads | null = null;

  setSource(source: Ads | null): void {
    this.source = source;
  }

  getAd(placement: AdPlacement): Ad | null {
    return this.source?.getAd(placement) ?? null;
  }
}
