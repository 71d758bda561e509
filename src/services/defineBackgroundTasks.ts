import { loadServices, type Services } from "./createServices";

/** Must be called while the entry module is evaluated: iOS can launch the app only to run a task. */
export function defineBackgroundTasks(services: Services): void {
  const { adapters, reminders, reportDelivery, subscription, sync, widget } = services;

  adapters.geofencing.defineTask((event) =>
    reminders.handleRegionEvent(event, loadServices(services)),
  );

  adapters.backgroundTask.defineTask(async () => {
    await loadServices(services);
    await subscription.refresh();
    await reportDelivery.sendDueReports();
    // iOS suspends the app after this task, and other devices must learn that the period was sent.
    await sync.synchronize();
    await widget.refresh();
  });
}
