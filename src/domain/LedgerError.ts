/** Why a stored document cannot be used. Only `unreadable` can pass: the read itself failed. */
export type DocumentProblem = "unreadable" | "damaged" | "newerVersion";

export type LedgerErrorCode =
  DocumentProblem | "writeFailed" | "notFound" | "readOnly" | "limitReached";

/** An action did not take effect. Screens choose their message by `code`. */
export class LedgerError extends Error {
  constructor(
    readonly code: LedgerErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "LedgerError";
  }
}

/** Throws when the target of an edit no longer exists, which sync can cause while a screen is open. */
export function requireFound<T>(value: T | undefined, description: string): T {
  if (value === undefined) throw new LedgerError("notFound", `${description} does not exist`);
  return value;
}
