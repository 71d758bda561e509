import { IrsRateUpdateBanner } from "../../components/IrsRateUpdateBanner";
import { SyncNotices } from "../../components/sync/SyncNotices";

/** The banners above today's chain. Each one renders nothing until it has something to say. */
export function TodayNotices() {
  return (
    <>
      <SyncNotices />
      <IrsRateUpdateBanner />
    </>
  );
}
