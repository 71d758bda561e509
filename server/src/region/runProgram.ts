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
  const options = { env: { ...process.env, ...environment }, maxBuffer: Infinity };
  const execution = promisify(execFile)(program, args, options);
  // An interrupted build must not leave the program running.
  const killProgram = () => execution.child.kill("SIGKILL");
  process.prependListener("exit", killProgram);
  try {
    return (await execution).stdout;
  } catch (cause) {
    const { code, signal, stdout, stderr } = cause as ExecFileException;
    const lines = `${stderr || stdout}`.trim().split("\n").slice(-REPORTED_OUTPUT_LINE_COUNT);
    throw new Error(`${basename(program)} failed (${signal ?? code}): ${lines.join("\n")}`, {
      cause,
    });
  } finally {
    process.off("exit", killProgram);
  }
}
