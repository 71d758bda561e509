import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { DeleteDataSheet } from "../../components/sync/DeleteDataSheet";
import { ListRow } from "../../components/ui";

export function DeleteSection() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        iconTone="error"
        title="Delete all data"
        titleTone="error"
        subtitle="From this iPhone and iCloud"
        accessory={null}
        className="mt-4"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteDataSheet scope="everywhere" onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
