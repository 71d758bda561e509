import type { ZodError } from "zod";

/** The message of a 400 response. It names the first invalid field and never repeats its value. */
export function formatValidationMessage(error: ZodError): string {
  const [issue] = error.issues;
  return `${issue?.path.join(".") || "body"}: ${issue?.message}`;
}
