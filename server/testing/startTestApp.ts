import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { parseConfig } from "../src/config";
import { createApp, type AppDependencies } from "../src/http/createApp";
import { createTrafficLog } from "../src/http/createTrafficLog";
import { createLogger } from "../src/logging";
import { createReportSender } from "../src/mail/createReportSender";
import { createApiClient } from "./createApiClient";

interface TestAppOptions {
  environment?: Record<string, string>;
  geocoder?: Partial<AppDependencies["geocoder"]>;
  findRoutes?: AppDependencies["routeFinder"]["findRoutes"];
}

/** The HTTP layer and the real report sender, over a stubbed geocoder and route finder. */
export async function startTestApp(options: TestAppOptions = {}) {
  const { environment, geocoder, findRoutes = async () => [] } = options;
  const config = parseConfig({
    DATABASE_URL: "postgres://unused",
    REGION_DIRECTORY: "unused",
    ...environment,
  });
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const { countResponse, flush } = createTrafficLog(logger);
  const reportSender = createReportSender(config);
  const server = createApp({
    config,
    logger,
    countResponse,
    reportSender,
    geocoder: { geocode: async () => [], checkReady: async () => {}, ...geocoder },
    routeFinder: { findRoutes },
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    ...createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`),
    readLog() {
      flush();
      return logLines.join("");
    },
    async close() {
      reportSender?.close();
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
