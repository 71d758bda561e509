import { type AxiosInstance, create } from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(baseURL: string): AxiosInstance {
  return create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
}
