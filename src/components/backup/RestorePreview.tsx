import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Car from "lucide-react-native/icons/car";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Wrench from "lucide-react-native/icons/wrench";
import { useState } from "react";

import { formatCount } from "../../domain/format";
import type { BackupPreview } from "../../services/backup/previewBackup";
import { useServices } from "../../store/ServicesContext";
import { formatDocumentName } from "../sync/syncText";
import { Banner, Button, ListRow, RowGroup, showToast } from "../ui";
import { useSaveAction } from "../useSaveAction";
import { DeletedRecordList } from "./DeletedRecordList";

function listChangeRows(preview: BackupPreview) {
  const { addedStopCount, addedVehicleCount, addedPlaceCount, updatedCount, removedCount } =
    preview;
  const rows = [
    {
      count: addedStopCount,
      icon: CalendarPlus,
      title: `Adds ${formatCount(addedStopCount, "stop")}`,
      subtitle: `On ${formatCount(preview.addedDayCount, "day")}`,
    },
    {
      count: addedVehicleCount,
      icon: Car,
      title: `Adds ${formatCount(addedVehicleCount, "vehicle")}`,
    },
    {
      count: addedPlaceCount,
      icon: MapPin,
      title: `Adds ${formatCount(addedPlaceCount, "place")}`,
    },
    {
      count: updatedCount,
      icon: Pencil,
      title: `Updates ${formatCount(updatedCount, "entry", "entries")}`,
      subtitle: "The backup has a later edit",
    },
    {
      count: removedCount,
      icon: Trash,
      title: `Removes ${formatCount(removedCount, "entry", "entries")}`,
      subtitle: "Deleted before the backup was made",
    },
    {
      count: preview.repairedKeys.length,
      icon: Wrench,
      title: "Replaces damaged data",
      subtitle: preview.repairedKeys.map(formatDocumentName).join(", "),
    },
  ];
  return rows.filter(({ count }) => count > 0);
}

export function RestorePreview({ preview }: { preview: BackupPreview }) {
  const { backup } = useServices();
  const runSaveAction = useSaveAction();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const rows = listChangeRows(preview);

  async function restoreBackup() {
    const ids = new Set(selectedIds);
    const { stops, places } = preview.deletedSince;
    await backup.restore(preview, {
      stops: stops.filter(({ id }) => ids.has(id)),
      places: places.filter(({ id }) => ids.has(id)),
    });
    showToast({ tone: "success", message: "Backup restored" });
  }

  return (
    <>
      {rows.length > 0 ? (
        <RowGroup>
          {rows.map(({ icon, title, subtitle }) => (
            <ListRow key={title} variant="plain" icon={icon} title={title} subtitle={subtitle} />
          ))}
        </RowGroup>
      ) : (
        <Banner
          title={preview.hasChanges ? "Adds only details and settings" : "Nothing new to add"}
          message="Your log already has this backup’s days, places and vehicles."
        />
      )}
      <DeletedRecordList
        records={preview.deletedSince}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
      <Button label="Restore" onPress={() => void runSaveAction(restoreBackup)} />
    </>
  );
}
