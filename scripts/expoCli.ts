import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "..");

/** Returns the arguments with which Node runs the Expo CLI. */
export function getExpoCommand(...cliArguments: string[]): string[] {
  return [require.resolve("expo/bin/cli"), ...cliArguments];
}
