import { execFile, type ExecFileException } from "node:child_process";
import { basename } from "node:path";
import { promisify } from "node:util";

const REPORTED_OUTPUT_LINE_COUNT = 10;

/** Returns the standard output. A failure's message has the exit status and the end of the output. */
export async function runProgram(
  program: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  try {
    const options = { env: { ...process.env, ...environment }, maxBuffer: Infinity };
    return (await promisify(execFile)(program, args, options)).stdout;
  } catch (cause) {
    const { code, signal, stdout, stderr } = cause as ExecFileException;
    const lines = `${stderr || stdout}`.trim().split("\n").slice(-REPORTED_OUTPUT_LINE_COUNT);
    throw new Error(`${basename(program)} failed (${signal ?? code}): ${lines.join("\n")}`, {
      cause,
    });
  }
}
