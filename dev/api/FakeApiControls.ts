import { z } from "zod";

import type { SendReportRequest } from "../../contract/api";
import { IRS_RATE_TABLE, type IrsRateTable } from "../../contract/irsRates";

export const endpointSchema = z.enum([
  "/geocode",
  "/routes",
  "/reports/send",
  "/irs-rates",
  "/health",
]);
export type Endpoint = z.infer<typeof endpointSchema>;

/** An HTTP status, `hang` (no response) or `disconnect` (the connection closes, as if unreachable). */
export const failureSchema = z.union([z.int().min(400).max(599), z.enum(["hang", "disconnect"])]);
export type Failure = z.infer<typeof failureSchema>;

export interface RecordedRequest {
  endpoint: Endpoint;
  body: unknown;
}

/** The state of the stand-in API. Tests call it directly; the dev panel calls it under `/control`. */
export class FakeApiControls {
  readonly requests: RecordedRequest[] = [];
  readonly sentMails: SendReportRequest[] = [];
  irsRateTable = IRS_RATE_TABLE;
  private readonly failures = new Map<Endpoint, Failure>();
  private readonly heldResponses = new Map<Endpoint, (() => void)[]>();

  /** Makes `endpoint` fail until `failure` is set to null. */
  setFailure(endpoint: Endpoint | "all", failure: Failure | null): void {
    for (const target of endpoint === "all" ? endpointSchema.options : [endpoint]) {
      if (failure === null) this.failures.delete(target);
      else this.failures.set(target, failure);
    }
  }

  getFailures(): Partial<Record<Endpoint, Failure>> {
    return Object.fromEntries(this.failures);
  }

  /** Records requests to `endpoint` as usual, but delays their responses until `releaseResponses`. */
  holdResponses(endpoint: Endpoint): void {
    if (!this.heldResponses.has(endpoint)) this.heldResponses.set(endpoint, []);
  }

  releaseResponses(endpoint: Endpoint): void {
    const resolvers = this.heldResponses.get(endpoint) ?? [];
    this.heldResponses.delete(endpoint);
    resolvers.forEach((resolve) => resolve());
  }

  async waitUntilReleased(endpoint: Endpoint): Promise<void> {
    const resolvers = this.heldResponses.get(endpoint);
    if (resolvers) await new Promise<void>((resolve) => resolvers.push(resolve));
  }

  setIrsRateTable(table: IrsRateTable): void {
    this.irsRateTable = table;
  }

  /** The bodies of the requests to `endpoint`, oldest first, including those that failed. */
  getRequestBodies(endpoint: Endpoint): unknown[] {
    return this.requests.filter((request) => request.endpoint === endpoint).map(({ body }) => body);
  }

  reset(): void {
    endpointSchema.options.forEach((endpoint) => this.releaseResponses(endpoint));
    this.failures.clear();
    this.requests.length = 0;
    this.sentMails.length = 0;
    this.irsRateTable = IRS_RATE_TABLE;
  }
}
