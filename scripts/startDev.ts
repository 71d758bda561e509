import { type ChildProcess, spawn } from "node:child_process";

import { getExpoCommand, REPOSITORY_ROOT } from "./expoCli";

const { API_URL, PORT = "8081", FAKE_API_PORT = "8082" } = process.env;
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

function startChild(
  nodeArguments: string[],
  env: Record<string, string>,
  stdin: "inherit" | "ignore",
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...env },
    stdio: [stdin, "inherit", "inherit"],
  });
  child.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
}

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);

if (!API_URL) startChild(["--import", "tsx", "dev/api/main.ts"], { PORT: FAKE_API_PORT }, "ignore");

startChild(
  getExpoCommand("start", "dev", "--dev-client", "--port", PORT),
  {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_TYPESCRIPT_SETUP: "1",
    EXPO_PUBLIC_API_URL: API_URL ?? "",
    EXPO_PUBLIC_FAKE_API_PORT: FAKE_API_PORT,
  },
  "inherit",
);

console.log(`Browser preview: http://localhost:${PORT}`);
if (API_URL) console.log(`API: ${API_URL}`);
