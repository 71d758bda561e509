import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

export interface ServerProcess {
  url: string;
  pid: number;
  logLines: string[];
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/**
 * Runs the server on a free loopback port, with `environment` as its only settings. Rejects with
 * the server's error output if it exits before it listens.
 */
export async function startServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  // The `PG*` variables can complete DATABASE_URL, as PGPASSWORD does.
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PG|PATH$|HOME$|USER$)/.test(name),
  );
  const child = spawn(process.execPath, ["--import", "tsx", join(__dirname, "../src/main.ts")], {
    env: { ...Object.fromEntries(inherited), HOST: "127.0.0.1", PORT: "0", ...environment },
  });
  const exited = once(child, "exit");
  const logLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      if (line.includes('"Listening"')) resolve(JSON.parse(line).port);
    });
    void text(child.stderr).then((errorOutput) => reject(new Error(errorOutput)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid as number,
    logLines,
    async stop() {
      child.kill("SIGTERM");
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
