import { useState } from "react";

import { getArrivalMinute } from "../../domain/day";
import { formatDate, formatTime } from "../../domain/format";
import type { DeletedRecords } from "../../services/backup/previewBackup";
import { Button, CheckboxRow, RowGroup, SectionHeader, Text } from "../ui";

const PAGE_SIZE = 20;

interface DeletedRecordListProps {
  records: DeletedRecords;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function DeletedRecordList({ records, selectedIds, onChange }: DeletedRecordListProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rows = [
    ...records.places.map(({ id, name }) => ({ id, title: name, subtitle: "Saved place" })),
    ...records.stops.map((stop) => ({
      id: stop.id,
      title: stop.label,
      subtitle: `${formatDate(stop.date)} · ${formatTime(getArrivalMinute(stop))}`,
    })),
  ];
  if (rows.length === 0) return null;

  const isAllSelected = selectedIds.length === rows.length;
  const toggleId = (id: string) =>
    onChange(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );
  return (
    <>
      <SectionHeader title="Deleted since this backup" className="pt-1" />
      <Text variant="caption" tone="secondary">
        These stay deleted unless you choose to bring them back.
      </Text>
      <RowGroup>
        {rows.length > 1 && (
          <CheckboxRow
            variant="plain"
            title={`All ${rows.length.toLocaleString("en-US")}`}
            isChecked={isAllSelected}
            onPress={() => onChange(isAllSelected ? [] : rows.map(({ id }) => id))}
          />
        )}
        {rows.slice(0, visibleCount).map(({ id, title, subtitle }) => (
          <CheckboxRow
            key={id}
            variant="plain"
            title={title}
            subtitle={subtitle}
            isChecked={selectedIds.includes(id)}
            onPress={() => toggleId(id)}
          />
        ))}
      </RowGroup>
      {rows.length > visibleCount && (
        <Button
          label="Show more"
          variant="ghost"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
