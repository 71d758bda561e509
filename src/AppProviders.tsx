import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { AdaptersContext } from "./platform/AdaptersContext";
import { type Services, startServices } from "./services/createServices";
import { ServicesContext } from "./store/ServicesContext";

/** Provides `services` and their adapters, and keeps the services running while it is mounted. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  useEffect(() => startServices(services), [services]);

  return (
    <AdaptersContext value={services.adapters}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    </AdaptersContext>
  );
}
