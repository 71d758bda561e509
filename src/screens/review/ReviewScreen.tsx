import CircleCheck from "lucide-react-native/icons/circle-check";
import { useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BulkEditSheet } from "../../components/BulkEditSheet";
import { formatReportPeriod } from "../../components/deliveryText";
import { MissingMonthsBanner } from "../../components/MissingMonthsBanner";
import { ReadOnlyNotice } from "../../components/ReadOnlyNotice";
import { formatReviewTitle, REVIEW_REASONS } from "../../components/reviewText";
import { EmptyState, LoadingState, navigateBack, Screen, Text } from "../../components/ui";
import { useBulkEditOffer } from "../../components/useBulkEditOffer";
import { isVehicleEditable } from "../../domain/profile";
import type { Stop } from "../../domain/records/month";
import type { Report } from "../../domain/report";
import { buildReview, countReviewItems, type PurposeGroup } from "../../domain/review";
import { useLedger, useProfile, useReport } from "../../store/ledgerHooks";
import { useAllowances } from "../../store/useAllowances";
import { SCREEN_MARGIN } from "../../theme/metrics";
import { AddressSheet, MergedDayCard, UnconfirmedStopCard, UnresolvedLegItem } from "./DayCards";
import { PurposeGroupHeader, PurposeLegRow } from "./PurposeRows";
import { PurposeSheet } from "./PurposeSheet";
import { RateGroupCard } from "./RateGroupCard";
import { listReviewItems, type ReviewItem } from "./reviewItems";
import { useReviewParams } from "./useReviewParams";

export function ReviewScreen() {
  const { period, vehicle } = useReviewParams();
  const report = useReport(period, vehicle?.id ?? null);
  const scope = `${formatReportPeriod(period)} · ${vehicle?.name ?? "All vehicles"}`;

  return (
    <Screen title="Review" isScrollable={false}>
      {report ? (
        <ReviewList report={report} scope={scope} />
      ) : (
        <LoadingState label="Checking your log…" />
      )}
    </Screen>
  );
}

/** Lists the days that can be edited. `hasReadOnlyItems` says whether the others need a check. */
function useReviewItems({ days }: Report) {
  const { vehicles } = useProfile();
  const allowances = useAllowances();
  const irsRates = useLedger((state) => state.irsRates);
  return useMemo(() => {
    const readOnlyIds = vehicles
      .filter((vehicle) => !isVehicleEditable(vehicle, allowances))
      .map(({ id }) => id);
    const editableDays = days.filter((day) => !readOnlyIds.includes(day.vehicleId));
    const readOnlyDays = days.filter((day) => readOnlyIds.includes(day.vehicleId));
    return {
      items: listReviewItems(buildReview(editableDays, irsRates)),
      hasReadOnlyItems: countReviewItems(buildReview(readOnlyDays, irsRates)).length > 0,
    };
  }, [days, vehicles, allowances, irsRates]);
}

function ReviewList({ report, scope }: { report: Report; scope: string }) {
  const insets = useSafeAreaInsets();
  const { items, hasReadOnlyItems } = useReviewItems(report);
  // The sheets live here, since the list unmounts a row that scrolls away or is fixed.
  const { offer, showOffer } = useBulkEditOffer();
  const [purposeGroup, setPurposeGroup] = useState<PurposeGroup | null>(null);
  const [addressStop, setAddressStop] = useState<Stop | null>(null);

  function renderItem(item: ReviewItem) {
    switch (item.type) {
      case "heading":
        return (
          <View className="gap-0.5 pt-5">
            <Text role="heading" variant="heading">
              {formatReviewTitle(item.kind, item.count)}
            </Text>
            <Text variant="caption" tone="secondary">
              {REVIEW_REASONS[item.kind]}
            </Text>
          </View>
        );
      case "unresolvedLeg":
        return <UnresolvedLegItem leg={item.leg} />;
      case "mergedDay":
        return <MergedDayCard day={item.day} />;
      case "unconfirmedStop":
        return <UnconfirmedStopCard stop={item.stop} onChange={() => setAddressStop(item.stop)} />;
      case "purposeGroup":
        return (
          <PurposeGroupHeader group={item.group} onPress={() => setPurposeGroup(item.group)} />
        );
      case "purposeLeg":
        return <PurposeLegRow leg={item.leg} isLast={item.isLast} />;
      case "rateGroup":
        return <RateGroupCard group={item.group} showOffer={showOffer} />;
    }
  }

  return (
    <>
      <FlatList
        aria-label="Things to check"
        data={items}
        keyExtractor={({ type, key }) => `${type} ${key}`}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={14}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
        ListHeaderComponent={
          <View className="gap-2">
            <Text variant="caption" tone="secondary" className="text-center">
              {scope}
            </Text>
            <MissingMonthsBanner title="This list is incomplete" months={report.missingMonths} />
            {hasReadOnlyItems && (
              <ReadOnlyNotice title="A read-only vehicle also has things to check" />
            )}
          </View>
        }
        ListEmptyComponent={
          hasReadOnlyItems || report.missingMonths.length > 0 ? null : (
            <EmptyState
              icon={CircleCheck}
              title="Nothing left to check"
              message="Every business leg in this period has its miles, its purpose and the IRS rate."
              action={{ label: "Done", onPress: () => navigateBack() }}
            />
          )
        }
      />
      {purposeGroup && (
        <PurposeSheet
          group={purposeGroup}
          days={report.days}
          onClose={() => setPurposeGroup(null)}
        />
      )}
      {addressStop && <AddressSheet stop={addressStop} onClose={() => setAddressStop(null)} />}
      <BulkEditSheet offer={offer} />
    </>
  );
}
