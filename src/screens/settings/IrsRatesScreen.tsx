import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";

import { BulkEditSheet } from "../../components/BulkEditSheet";
import { IRS_RATE_UPDATE_REQUEST } from "../../components/IrsRateUpdateBanner";
import {
  Badge,
  Banner,
  Button,
  ListRow,
  RowGroup,
  Screen,
  showToast,
  Text,
} from "../../components/ui";
import { useBulkEditOffer } from "../../components/useBulkEditOffer";
import { useSaveAction } from "../../components/useSaveAction";
import { getYear, shiftDate, type IsoDate } from "../../domain/dates";
import { formatDate, formatRate } from "../../domain/format";
import { getIrsRate } from "../../domain/rates";
import { useLedger, useToday } from "../../store/ledgerHooks";
import { useServices } from "../../store/ServicesContext";

/** `2025` for a calendar year, `Jul – Dec 2026` for part of one. */
function formatRatePeriod(startDate: IsoDate, endDate: IsoDate): string {
  const year = getYear(startDate);
  if (startDate === `${year}-01-01` && endDate === `${year}-12-31`) return String(year);
  const startPattern = getYear(endDate) === year ? "MMM" : "MMM yyyy";
  return `${formatDate(startDate, startPattern)} – ${formatDate(endDate, "MMM yyyy")}`;
}

export function IrsRatesScreen() {
  const { rates } = useServices();
  const table = useLedger((state) => state.irsRates);
  const today = useToday();
  const todayRate = getIrsRate(today, table);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { offer, showOffer } = useBulkEditOffer();
  const runSaveAction = useSaveAction();

  const periods = table.rates.map(({ effectiveDate, rateMills }, index) => {
    const nextDate = table.rates[index + 1]?.effectiveDate;
    const endDate = nextDate ? shiftDate(nextDate, -1) : `${table.confirmedThroughYear}-12-31`;
    return { startDate: effectiveDate, endDate, rateMills };
  });

  async function refreshTable() {
    setIsRefreshing(true);
    const outcome = await rates.refreshIrsRates().finally(() => setIsRefreshing(false));
    if (outcome !== "updated" && outcome !== "unchanged") {
      showToast({
        tone: "error",
        message: "Couldn’t check for new rates. Try again when you’re online.",
      });
    } else if (!(await showOffer(IRS_RATE_UPDATE_REQUEST))) {
      const message = outcome === "updated" ? "New rates added." : "Your rates are up to date.";
      showToast({ tone: "success", message });
    }
  }

  return (
    <Screen
      title="IRS rate table"
      contentClassName="gap-3"
      footer={
        <Button
          label="Check for new rates"
          icon={RefreshCw}
          isLoading={isRefreshing}
          onPress={() => runSaveAction(refreshTable)}
        />
      }
    >
      {todayRate.rateSource === "estimate" && (
        <Banner
          tone="warning"
          title={`The ${getYear(today)} rate isn’t confirmed yet`}
          message={`Until it is, days use ${formatRate(todayRate.rateMills)} a mile as an estimate.`}
        />
      )}
      <Text tone="secondary">The standard rate for each business mile, by the date you drove.</Text>
      <RowGroup>
        {periods.reverse().map(({ startDate, endDate, rateMills }) => (
          <ListRow
            key={startDate}
            variant="plain"
            title={formatRatePeriod(startDate, endDate)}
            badge={
              startDate <= today && today <= endDate && <Badge label="Current" tone="accent" />
            }
            value={formatRate(rateMills)}
          />
        ))}
      </RowGroup>
      <BulkEditSheet offer={offer} />
    </Screen>
  );
}
