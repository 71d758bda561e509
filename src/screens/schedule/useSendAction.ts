import { showToast } from "../../components/ui";
import { useSaveAction } from "../../components/useSaveAction";
import type { DeliveryError } from "../../domain/schedule/outbox";
import { useServices } from "../../store/ServicesContext";

/** Returns a function that runs one send and confirms its outcome. `OutboxBanners` gives a failure's cause. */
export function useSendAction(): (send: () => Promise<DeliveryError | null>) => Promise<boolean> {
  const { haptics } = useServices().adapters;
  const runSaveAction = useSaveAction();
  return (send) =>
    runSaveAction(async () => {
      const isSent = (await send()) === null;
      haptics.playFeedback(isSent ? "success" : "error");
      showToast(
        isSent
          ? { tone: "success", message: "Report sent" }
          : { tone: "error", message: "The report wasn’t sent" },
      );
    });
}
