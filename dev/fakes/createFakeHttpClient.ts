import { AxiosError, type AxiosInstance, HttpStatusCode } from "axios";

import { createHttpClient } from "../../src/platform/httpClient";
import type { FakeApiOutage } from "./FakeApiOutage";
import type { FakeNetwork } from "./FakeNetwork";

/** Creates the real client, whose requests fail while `network` is offline or `apiOutage` is active. */
export function createFakeHttpClient(
  apiUrl: string,
  network: FakeNetwork,
  apiOutage: FakeApiOutage,
): AxiosInstance {
  const httpClient = createHttpClient(apiUrl);
  httpClient.interceptors.request.use((config) => {
    if (!network.isOnline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    if (apiOutage.isActive) {
      throw new AxiosError("Simulated API outage", AxiosError.ERR_BAD_RESPONSE, config, null, {
        status: HttpStatusCode.ServiceUnavailable,
        statusText: "Service Unavailable",
        headers: {},
        data: "",
        config,
      });
    }
    return config;
  });
  return httpClient;
}
