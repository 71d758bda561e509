/** Calls the API at `url` and parses each JSON response. A string `body` is sent as it is. */
export function createApiClient(url: string) {
  async function sendRequest(path: string, init?: RequestInit) {
    const response = await fetch(url + path, init);
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  return {
    get: (path: string, headers?: Record<string, string>) => sendRequest(path, { headers }),
    post: (path: string, body: unknown, headers?: Record<string, string>) =>
      sendRequest(path, {
        method: "POST",
        headers: { "Content-Type": "application/json", ...headers },
        body: typeof body === "string" ? body : JSON.stringify(body),
      }),
  };
}
