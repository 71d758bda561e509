import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";

import { DEV_ROOT, EXPO_CLI, EXPO_ENV, REPOSITORY_ROOT } from "./expoCli";

const { API_URL, PORT = "8081", FAKE_API_PORT = "8082" } = process.env;
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

function startChild(nodeArguments: string[], options: SpawnOptions): void {
  const child = spawn(process.execPath, nodeArguments, options);
  child.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
}

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);

if (!API_URL) {
  startChild(["--import", "tsx", "dev/api/main.ts"], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, PORT: FAKE_API_PORT },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

startChild([EXPO_CLI, "start", "--dev-client", "--port", PORT], {
  cwd: DEV_ROOT,
  env: {
    ...EXPO_ENV,
    EXPO_PUBLIC_API_URL: API_URL ?? "",
    EXPO_PUBLIC_FAKE_API_PORT: FAKE_API_PORT,
  },
  stdio: "inherit",
});

console.log(`Browser preview: http://localhost:${PORT}`);
if (API_URL) console.log(`API: ${API_URL}`);
