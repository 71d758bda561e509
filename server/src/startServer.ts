import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { Pool } from "pg";

import type { Config } from "./config";
import { createGeocoder } from "./geocoding/createGeocoder";
import { createApp } from "./http/createApp";
import { createTrafficLog } from "./http/createTrafficLog";
import type { Logger } from "./logging";
import { createReportSender } from "./mail/createReportSender";
import { getGraphDirectory } from "./region/regionLayout";
import { createRouteFinder } from "./routing/createRouteFinder";

const DATABASE_CONNECTION_TIMEOUT_MS = 3000;
const TRAFFIC_LOG_INTERVAL_MS = 60_000;
const IDLE_CONNECTION_SWEEP_INTERVAL_MS = 100;
/** Longer than the 60 s after which most load balancers drop an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const HEADERS_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 30_000;
/** Beyond the backlog the kernel drops a connection, which retries for seconds and gets no 503. */
const CONNECTION_BACKLOG = 4096;

export interface RunningServer {
  port: number;
  /** Stops listening, lets requests in progress finish, and releases the connection pools. */
  close(): Promise<void>;
}

/** Rejects, naming the variable to check, when the graph or the address index cannot be read. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const routeFinder = createRouteFinder(await getGraphDirectory(config.REGION_DIRECTORY));
  await routeFinder.warmUp(config.UV_THREADPOOL_SIZE);

  const pool = createDatabasePool(config, logger);
  const geocoder = createGeocoder(pool);
  await geocoder.checkReady().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot read the address index at DATABASE_URL: ${error.message || error.code}`,
    );
  });

  const reportSender = createReportSender(config);
  if (!reportSender) logger.warn("SMTP_URL is not set, so POST /reports/send answers 503");

  const { countResponse, flush } = createTrafficLog(logger);
  const server = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      headersTimeout: HEADERS_TIMEOUT_MS,
      requestTimeout: UPLOAD_TIMEOUT_MS,
      connectionsCheckingInterval: HEADERS_TIMEOUT_MS / 2,
    },
    createApp({ config, logger, geocoder, routeFinder, reportSender, countResponse }),
  );
  server.listen({ port: config.PORT, host: config.HOST, backlog: CONNECTION_BACKLOG });
  await once(server, "listening");
  const flushTimer = setInterval(flush, TRAFFIC_LOG_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await drainConnections(server, config.REQUEST_TIMEOUT_MS + 1000);
      clearInterval(flushTimer);
      flush();
      reportSender?.close();
      await pool.end();
    },
  };
}

function createDatabasePool(config: Config, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    // Connections stay open, with their prepared statements and caches.
    idleTimeoutMillis: 0,
    keepAlive: true,
    connectionTimeoutMillis: DATABASE_CONNECTION_TIMEOUT_MS,
    statement_timeout: config.REQUEST_TIMEOUT_MS,
    query_timeout: config.REQUEST_TIMEOUT_MS,
  });
  // Without a listener, a PostgreSQL restart ends the process. The pool reconnects on demand.
  pool.on("error", (error) => logger.warn({ error }, "An idle PostgreSQL connection was lost"));
  return pool;
}

async function drainConnections(server: Server, timeoutMs: number): Promise<void> {
  // `close` ends only the connections that are idle now; the others would stay in keep-alive.
  const sweepTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_SWEEP_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), "close");
  clearInterval(sweepTimer);
  clearTimeout(deadlineTimer);
}
