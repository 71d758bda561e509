import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { REPOSITORY_ROOT } from "../../scripts/expoCli";

/** Long enough for Metro to build the bundle with an empty cache on a busy machine. */
export const BUNDLE_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<string> {
  const server = createServer().listen(0);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return String(port);
}

/** Runs `npm run dev` on free ports, and resolves once it serves the page. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const [PORT, FAKE_API_PORT] = await Promise.all([findFreePort(), findFreePort()]);
  const child = spawn(process.execPath, ["--import", "tsx", "scripts/startDev.ts"], {
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      NODE_ENV: "development",
      JEST_WORKER_ID: undefined,
      CI: "1",
      PORT,
      FAKE_API_PORT,
    },
    stdio: ["ignore", "ignore", "pipe"],
  });
  const exited = once(child, "exit");
  let errorOutput = "";
  child.stderr.on("data", (chunk) => (errorOutput += chunk));

  const url = `http://localhost:${PORT}`;
  const stop = async () => {
    child.kill();
    await exited;
  };

  const deadline = Date.now() + BUNDLE_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return { url, stop };
    await sleep(POLL_INTERVAL_MS);
  }
  await stop();
  throw new Error(`The dev server did not start at ${url}:\n${errorOutput}`);
}
