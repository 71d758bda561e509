import { execFileSync } from "node:child_process";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "..");

/** The CLI must run inside this directory, because Tailwind looks for its config in the working directory. */
export const DEV_ROOT = path.join(REPOSITORY_ROOT, "dev");

export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Keeps the CLI from contacting Expo's servers and from editing tsconfig.json. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

/** Runs the Expo CLI in `projectRoot`, and throws if it fails. */
export function runExpo(
  projectRoot: string,
  cliArguments: string[],
  env: Record<string, string> = {},
): void {
  execFileSync(process.execPath, [EXPO_CLI, ...cliArguments], {
    cwd: projectRoot,
    env: { ...EXPO_ENV, ...env },
    stdio: ["ignore", "inherit", "inherit"],
  });
}
