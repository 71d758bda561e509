import { execFileSync } from "node:child_process";
import { cpSync, rmSync } from "node:fs";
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

/** Exports the project in `projectRoot`, and copies the result into `outputDirectory`. */
export function exportProject(
  projectRoot: string,
  outputDirectory: string,
  apiUrl: string,
  cliArguments: string[],
): void {
  // The CLI erases its output directory first, so it never gets one that the caller chose.
  const stagingDirectory = path.join(projectRoot, ".expo/export");
  runExpo(projectRoot, ["export", "--output-dir", stagingDirectory, ...cliArguments], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  cpSync(stagingDirectory, outputDirectory, { recursive: true });
  rmSync(stagingDirectory, { recursive: true });
}
