import { router } from "expo-router";
import DollarSign from "lucide-react-native/icons/dollar-sign";
import History from "lucide-react-native/icons/history";
import Landmark from "lucide-react-native/icons/landmark";
import Ruler from "lucide-react-native/icons/ruler";

import { BulkEditSheet } from "../../components/BulkEditSheet";
import { IrsRateUpdateBanner } from "../../components/IrsRateUpdateBanner";
import { ListRow, RowGroup, SectionHeader, showToast } from "../../components/ui";
import { useBulkEditOffer } from "../../components/useBulkEditOffer";
import { useSaveAction } from "../../components/useSaveAction";
import { formatRate } from "../../domain/format";
import { getRate } from "../../domain/rates";
import { useLedger, useProfile, useToday } from "../../store/ledgerHooks";
import { createRateOfferRequest } from "./rateOffer";

const RATE_SOURCE_LABELS = {
  irs: "IRS standard rate",
  estimate: "IRS rate, estimated",
  custom: "Custom rate",
};

export function RateSection() {
  const { customRateMills } = useProfile();
  const irsRates = useLedger((state) => state.irsRates);
  const rate = getRate(useToday(), { customRateMills, irsRates });
  const { offer, showOffer } = useBulkEditOffer();
  const runSaveAction = useSaveAction();

  async function offerRate() {
    const isOffered = await showOffer(createRateOfferRequest(customRateMills));
    if (!isOffered) showToast({ message: "Every day already uses this rate." });
  }

  return (
    <>
      <SectionHeader title="Deduction" />
      <IrsRateUpdateBanner />
      <RowGroup>
        <ListRow
          variant="plain"
          icon={DollarSign}
          title="Mileage rate"
          subtitle={RATE_SOURCE_LABELS[rate.rateSource]}
          value={formatRate(rate.rateMills)}
          onPress={() => router.push("/settings/rate")}
        />
        <ListRow
          variant="plain"
          icon={History}
          title="Apply to past days"
          subtitle="See the change first"
          onPress={() => runSaveAction(offerRate)}
        />
        <ListRow
          variant="plain"
          icon={Landmark}
          title="IRS rate table"
          subtitle={`Confirmed through ${irsRates.confirmedThroughYear}`}
          onPress={() => router.push("/settings/irs-rates")}
        />
        <ListRow variant="plain" icon={Ruler} title="Distance unit" value="Miles" />
      </RowGroup>
      <BulkEditSheet offer={offer} />
    </>
  );
}
