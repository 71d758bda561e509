import { QueryClient } from "@tanstack/react-query";

import type { Adapters } from "../platform/adapters";
import { ApiClient } from "./api/ApiClient";
import { BackupService } from "./backup/BackupService";
import { CalendarService } from "./CalendarService";
import { EraseService } from "./EraseService";
import { BulkEditService } from "./ledger/BulkEditService";
import { DayEditor } from "./ledger/DayEditor";
import { DayService } from "./ledger/DayService";
import { Ledger } from "./ledger/Ledger";
import { LegService } from "./ledger/LegService";
import { PlaceService } from "./ledger/PlaceService";
import { RateService } from "./ledger/RateService";
import { StopService } from "./ledger/StopService";
import { VehicleService } from "./ledger/VehicleService";
import { LegResolver } from "./LegResolver";
import { OdometerService } from "./OdometerService";
import { ArrivalService } from "./reminders/ArrivalService";
import { ReminderService } from "./reminders/ReminderService";
import { ReportDeliveryService } from "./reportDelivery/ReportDeliveryService";
import { ReportSender } from "./reportDelivery/ReportSender";
import { SubscriptionService } from "./subscription/SubscriptionService";
import { RecoveryService } from "./sync/RecoveryService";
import { SyncService } from "./sync/SyncService";
import { VehicleMergeService } from "./sync/VehicleMergeService";
import { WidgetService } from "./WidgetService";

/** Constructs every service, without reading or starting anything. Screens and background tasks share the result. */
export function createServices(adapters: Adapters) {
  const queryClient = new QueryClient();
  const api = new ApiClient({ ...adapters, queryClient });
  const ledger = new Ledger(adapters);
  const subscription = new SubscriptionService(adapters);
  const legResolver = new LegResolver({ ...adapters, api, ledger });
  const dayEditor = new DayEditor(ledger, subscription);
  const calendar = new CalendarService(adapters);
  const places = new PlaceService(ledger, subscription, adapters);
  const stops = new StopService(dayEditor);
  const sync = new SyncService(ledger, adapters);
  const recovery = new RecoveryService(ledger, sync, adapters.sync);
  const reminders = new ReminderService({ ...adapters, ledger, places, subscription });
  const reportDelivery = new ReportDeliveryService({
    ...adapters,
    ledger,
    sender: new ReportSender({ api, ledger, legResolver }),
    subscription,
    sync,
  });
  const widget = new WidgetService({ ...adapters, calendar, ledger });
  const odometer = new OdometerService(ledger, adapters.storage);
  const deviceServices = [odometer, reminders, reportDelivery, widget];

  return {
    adapters,
    api,
    arrivals: new ArrivalService({ ledger, stops, subscription }),
    backup: new BackupService({ ...adapters, ledger, recovery, sync }),
    bulkEdits: new BulkEditService(ledger),
    calendar,
    days: new DayService(ledger, dayEditor),
    erase: new EraseService({ ...adapters, deviceServices, ledger, sync }),
    ledger,
    legResolver,
    legs: new LegService(ledger, dayEditor, legResolver),
    odometer,
    places,
    queryClient,
    rates: new RateService(ledger, api, adapters.storage),
    recovery,
    reminders,
    reportDelivery,
    stops,
    subscription,
    sync,
    vehicleMerge: new VehicleMergeService(ledger, sync),
    vehicles: new VehicleService(ledger, subscription, adapters),
    widget,
  };
}

export type Services = ReturnType<typeof createServices>;

/** Reads what a launch needs. Never rejects: the ledger's `status` says whether it could be read. */
export async function loadServices({ ledger, rates, subscription }: Services): Promise<void> {
  // The ledger turns ready last, so that no screen shows a wrong tier or rate first.
  await Promise.all([subscription.load(), rates.load()]);
  await ledger.load();
}

/** Loads the ledger and starts everything that runs while the app is open. Returns the function that stops it. */
export function startServices(services: Services): () => void {
  const { adapters, calendar, legResolver, rates, subscription } = services;
  const stopFunctions = [
    calendar.start(),
    subscription.start(),
    legResolver.start(),
    services.reminders.start(),
    services.reportDelivery.start(),
    services.sync.start(),
    services.widget.start(),
    adapters.appLifecycle.subscribeToForeground(() => void loadServices(services)),
  ];
  void loadServices(services)
    .then(() => rates.refreshIrsRates())
    .catch(() => {
      // The table could not be stored. The next launch fetches it again.
    });
  return () => stopFunctions.forEach((stop) => stop());
}
