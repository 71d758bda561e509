import type { QueryClient } from "@tanstack/react-query";
import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from "axios";
import { z } from "zod";

import {
  errorResponseSchema,
  geocodeResponseSchema,
  routesResponseSchema,
  type Coordinate,
  type GeocodeMatch,
  type Route,
  type SendReportRequest,
} from "../../../contract/api";
import { irsRateTableSchema, type IrsRateTable } from "../../../contract/irsRates";
import type { Network } from "../../platform/network";

const RETRY_DELAY_MS = 200;
const TOO_MANY_REQUESTS = 429;

export type ApiFailure =
  /** The device has no connection. This does not count as a failed attempt. */
  | { status: "offline" }
  /** A timeout, an unreachable server, a 429, a 5xx or a malformed response. */
  | { status: "temporary" }
  /** Any other 4xx. Sending the same request again gives the same response. */
  | { status: "rejected"; httpStatus: number; code: string | null };

export type ApiResult<T> = { status: "ok"; data: T } | ApiFailure;

interface Dependencies {
  httpClient: AxiosInstance;
  network: Network;
  queryClient: QueryClient;
}

function roundToTenthOfDegree({ lat, lon }: Coordinate): Coordinate {
  return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 };
}

/** A dropped connection or a 5xx can pass at once. A timeout has already cost the user 15 s. */
function isWorthRetrying(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  return error.response
    ? error.response.status >= 500
    : !["ECONNABORTED", "ETIMEDOUT"].includes(error.code ?? "");
}

/** Calls our API. No method rejects, and no request carries an identifier. */
export class ApiClient {
  constructor(private readonly dependencies: Dependencies) {}

  geocode(query: string, proximity?: Coordinate | null): Promise<ApiResult<GeocodeMatch[]>> {
    const data = { query, proximity: proximity ? roundToTenthOfDegree(proximity) : undefined };
    return this.request({ method: "post", url: "/geocode", data }, geocodeResponseSchema, 1);
  }

  getRoutes(from: Coordinate, to: Coordinate): Promise<ApiResult<Route[]>> {
    return this.request(
      { method: "post", url: "/routes", data: { from, to } },
      routesResponseSchema,
      1,
    );
  }

  getIrsRates(): Promise<ApiResult<IrsRateTable>> {
    return this.request({ method: "get", url: "/irs-rates" }, irsRateTableSchema, 1);
  }

  /** Not retried here, since a request whose response was lost may have sent the mail. */
  sendReport(data: SendReportRequest): Promise<ApiResult<unknown>> {
    return this.request({ method: "post", url: "/reports/send", data }, z.unknown(), 0);
  }

  private async request<T>(
    config: AxiosRequestConfig,
    schema: z.ZodType<T>,
    maxRetryCount: number,
  ): Promise<ApiResult<T>> {
    const { httpClient, network, queryClient } = this.dependencies;
    try {
      if (!(await network.isConnected())) return { status: "offline" };
      return await queryClient.fetchQuery({
        queryKey: [config.url, config.data],
        queryFn: async () => ({
          status: "ok" as const,
          data: schema.parse((await httpClient.request(config)).data),
        }),
        retry: (failureCount, error) => failureCount < maxRetryCount && isWorthRetrying(error),
        retryDelay: RETRY_DELAY_MS,
        networkMode: "always",
        gcTime: 0,
      });
    } catch (error) {
      return this.classifyFailure(error);
    }
  }

  private async classifyFailure(error: unknown): Promise<ApiFailure> {
    const response = isAxiosError(error) ? error.response : undefined;
    if (
      response &&
      response.status >= 400 &&
      response.status < 500 &&
      response.status !== TOO_MANY_REQUESTS
    ) {
      const code = errorResponseSchema.safeParse(response.data).data?.code ?? null;
      return { status: "rejected", httpStatus: response.status, code };
    }
    const isConnected = await this.dependencies.network.isConnected().catch(() => false);
    return { status: isConnected ? "temporary" : "offline" };
  }
}
