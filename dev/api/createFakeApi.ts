import { once } from "node:events";
import { appendFile, mkdir } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import { dirname } from "node:path";

import cors from "cors";
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from "express";
import { ZodError } from "zod";

import {
  geocodeRequestSchema,
  routesRequestSchema,
  sendReportRequestSchema,
  type SendReportRequest,
} from "../../contract/api";
import { formatValidationMessage } from "../../contract/validationMessage";
import { createControlRouter } from "./createControlRouter";
import { endpointSchema, FakeApiControls } from "./FakeApiControls";
import { findFixedMatches, getFixedRoutes } from "./fixedResponses";

export interface FakeApiOptions {
  /** Each sent mail is appended to this file. Without it, mails are only in `controls.sentMails`. */
  mailFile?: string;
}

export interface RunningFakeApi {
  url: string;
  controls: FakeApiControls;
  /** Stops listening and closes every connection, including those of hanging requests. */
  close(): Promise<void>;
}

export function createFakeApi({ mailFile }: FakeApiOptions = {}): {
  app: Express;
  controls: FakeApiControls;
} {
  const controls = new FakeApiControls();
  const app = express();
  app.use(cors(), express.json({ limit: "5mb" }));
  app.use("/control", createControlRouter(controls));
  app.use(createControlMiddleware(controls));

  app.post("/geocode", (request, response) => {
    const matches = findFixedMatches(geocodeRequestSchema.parse(request.body).query);
    if (matches.length > 0) response.json(matches);
    else response.status(404).json({ code: "no_match", message: "query matches no address" });
  });
  app.post("/routes", (request, response) => {
    response.json(getFixedRoutes(routesRequestSchema.parse(request.body)));
  });
  app.post("/reports/send", async (request, response) => {
    const mail = sendReportRequestSchema.parse(request.body);
    if (mailFile) await appendMail(mailFile, mail);
    controls.sentMails.push(mail);
    response.status(202).json({ status: "accepted" });
  });
  app.get("/irs-rates", (_request, response) => {
    response.json(controls.irsRateTable);
  });
  app.get("/health", (_request, response) => {
    response.json({ status: "ok" });
  });

  app.use(handleValidationError);
  return { app, controls };
}

/** Listens on a free loopback port unless `port` and `host` say otherwise. */
export async function startFakeApi({
  port = 0,
  host = "127.0.0.1",
  ...options
}: FakeApiOptions & { port?: number; host?: string } = {}): Promise<RunningFakeApi> {
  const { app, controls } = createFakeApi(options);
  const server = app.listen(port, host);
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    controls,
    async close() {
      const closed = once(server, "close");
      server.close();
      server.closeAllConnections();
      await closed;
    },
  };
}

/** Records each request, then applies the hold and the failure that are set for its endpoint. */
function createControlMiddleware(controls: FakeApiControls): RequestHandler {
  return async (request, response, next) => {
    const { data: endpoint } = endpointSchema.safeParse(request.path);
    if (!endpoint) return next();

    controls.requests.push({ endpoint, body: request.body });
    await controls.waitUntilReleased(endpoint);

    const failure = controls.getFailures()[endpoint];
    if (failure === undefined) next();
    else if (failure === "disconnect") request.socket.destroy();
    else if (failure !== "hang") {
      const message = `${endpoint} is set to fail with status ${failure}`;
      response.status(failure).json({ code: "simulated_failure", message });
    }
  };
}

async function appendMail(mailFile: string, { recipients, subject, csv }: SendReportRequest) {
  await mkdir(dirname(mailFile), { recursive: true });
  await appendFile(mailFile, `To: ${recipients.join(", ")}\nSubject: ${subject}\n\n${csv}\n\n`);
}

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ZodError)) return next(error);
  response.status(400).json({ code: "invalid_request", message: formatValidationMessage(error) });
};
