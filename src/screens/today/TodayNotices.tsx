import { IrsRateUpdateBanner } from "../../components/IrsRateUpdateBanner";

/** The banners above today's chain. Each one renders nothing until it has something to say. */
export function TodayNotices() {
  return (
    <>
      <IrsRateUpdateBanner />
    </>
  );
}
