import { pino, type DestinationStream, type Logger } from "pino";

export type { Logger };

/** JSON lines. Log an error as `{ error }`, which drops its message. */
export function createLogger(destination: DestinationStream = process.stdout): Logger {
  return pino({ base: undefined, serializers: { error: serializeError } }, destination);
}

/**
 * PostgreSQL, Valhalla and SMTP errors quote the request in their messages, so only the type, the
 * codes and the stack frames are logged.
 */
function serializeError(error: Error & { code?: unknown; responseCode?: unknown }) {
  const frames = error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).*/gm);
  return { type: error.name, code: error.code, responseCode: error.responseCode, frames };
}
