import cors from "cors";
import express, { type Express, type RequestHandler } from "express";

import {
  geocodeRequestSchema,
  routesRequestSchema,
  sendReportRequestSchema,
  type GeocodeMatch,
  type GeocodeRequest,
} from "../../../contract/api";
import { IRS_RATE_TABLE } from "../../../contract/irsRates";
import { ApiError } from "../ApiError";
import type { Config } from "../config";
import type { Logger } from "../logging";
import type { ReportSender } from "../mail/createReportSender";
import type { RouteFinder } from "../routing/createRouteFinder";
import { createClientRateLimit } from "./createClientRateLimit";
import { createErrorHandler } from "./createErrorHandler";
import { createWorkQueue } from "./createWorkQueue";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const SMALL_BODY_LIMIT = "8kb";
/** Waiting tasks per slot. A route takes longer than a geocode, so its queue is shorter. */
const GEOCODE_QUEUE_FACTOR = 32;
const ROUTES_QUEUE_FACTOR = 16;
/** The browser preview's origins. The phone app sends no `Origin`. */
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface AppDependencies {
  config: Config;
  logger: Logger;
  geocoder: {
    geocode(request: GeocodeRequest): Promise<GeocodeMatch[]>;
    checkReady(): Promise<void>;
  };
  routeFinder: Pick<RouteFinder, "findRoutes">;
  /** Null without `SMTP_URL`. */
  reportSender: ReportSender | null;
  countResponse: RequestHandler;
}

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.disable("x-powered-by");
  app.disable("etag");
  app.set("trust proxy", config.TRUSTED_PROXY_COUNT);
  app.use(dependencies.countResponse);
  app.use(cors({ origin: [LOOPBACK_ORIGIN, ...config.CORS_ORIGINS], maxAge: 7200 }));

  app.post("/geocode", createGeocodeHandlers(dependencies));
  app.post("/routes", createRoutesHandlers(dependencies));
  app.post("/reports/send", createSendReportHandlers(dependencies));
  app.get("/health", createHealthHandler(dependencies));
  app.get("/irs-rates", (_request, response) => {
    response.set("Cache-Control", "public, max-age=3600").json(IRS_RATE_TABLE);
  });

  app.use(() => {
    throw new ApiError(404, "unknown_endpoint", "No endpoint has this method and path");
  });
  app.use(createErrorHandler(logger));
  return app;
}

function createJsonBodyParser(limit: string): RequestHandler[] {
  return [
    (request, _response, next) => {
      if (request.is("application/json")) return next();
      throw new ApiError(400, "invalid_request", "body: must be sent as application/json");
    },
    express.json({ limit }),
  ];
}

function createGeocodeHandlers({ config, geocoder }: AppDependencies): RequestHandler[] {
  // One connection stays free for /health.
  const concurrency = config.DATABASE_POOL_SIZE - 1;
  const { enqueue, refuseWhenFull } = createWorkQueue({
    concurrency,
    maxQueueLength: concurrency * GEOCODE_QUEUE_FACTOR,
    timeoutMs: config.REQUEST_TIMEOUT_MS,
  });
  return [
    refuseWhenFull,
    createClientRateLimit({ limit: config.GEOCODE_RATE_LIMIT_PER_MINUTE, windowMs: MINUTE_MS }),
    ...createJsonBodyParser(SMALL_BODY_LIMIT),
    async (request, response) => {
      const body = geocodeRequestSchema.parse(request.body);
      const matches = await enqueue(() => geocoder.geocode(body).catch(throwIndexUnavailable));
      if (matches.length === 0) throw new ApiError(404, "no_match", "query matches no address");
      response.json(matches);
    },
  ];
}

function createRoutesHandlers({ config, routeFinder }: AppDependencies): RequestHandler[] {
  const { enqueue, refuseWhenFull } = createWorkQueue({
    concurrency: config.UV_THREADPOOL_SIZE,
    maxQueueLength: config.UV_THREADPOOL_SIZE * ROUTES_QUEUE_FACTOR,
    timeoutMs: config.REQUEST_TIMEOUT_MS,
  });
  return [
    refuseWhenFull,
    createClientRateLimit({ limit: config.ROUTES_RATE_LIMIT_PER_MINUTE, windowMs: MINUTE_MS }),
    ...createJsonBodyParser(SMALL_BODY_LIMIT),
    async (request, response) => {
      const body = routesRequestSchema.parse(request.body);
      response.json(await enqueue(() => routeFinder.findRoutes(body)));
    },
  ];
}

function createSendReportHandlers({ config, reportSender }: AppDependencies): RequestHandler[] {
  return [
    // Failed requests count too: one that fails or disconnects may still have sent a mail.
    createClientRateLimit({ limit: config.REPORT_RATE_LIMIT_PER_HOUR, windowMs: HOUR_MS }),
    ...createJsonBodyParser(`${config.REPORT_SIZE_LIMIT_MB}mb`),
    async (request, response) => {
      const body = sendReportRequestSchema.parse(request.body);
      if (!reportSender) throw new ApiError(503, "relay_unavailable", "SMTP_URL is not configured");
      await reportSender.sendReport(body);
      response.status(202).json({ status: "accepted" });
    },
  ];
}

function createHealthHandler({ config, geocoder }: AppDependencies): RequestHandler {
  const { enqueue } = createWorkQueue({
    concurrency: 1,
    maxQueueLength: 32,
    timeoutMs: config.REQUEST_TIMEOUT_MS,
  });
  return async (_request, response) => {
    await enqueue(() => geocoder.checkReady().catch(throwIndexUnavailable));
    response.json({ status: "ok" });
  };
}

function throwIndexUnavailable(cause: unknown): never {
  throw new ApiError(503, "index_unavailable", "The address index is unavailable", { cause });
}
