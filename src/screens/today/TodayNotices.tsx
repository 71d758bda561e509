import { IrsRateUpdateBanner } from "../../components/IrsRateUpdateBanner";
import { OdometerBanner } from "../../components/odometer/OdometerBanner";
import { OverdueReportBanner } from "../../components/OverdueReportBanner";
import { SyncNotices } from "../../components/sync/SyncNotices";

/** The banners above today's chain. Each one renders nothing until it has something to say. */
export function TodayNotices() {
  return (
    <>
      <SyncNotices />
      <OverdueReportBanner />
      <IrsRateUpdateBanner />
      <OdometerBanner />
    </>
  );
}
