import { MAX_RECIPIENT_COUNT, recipientSchema } from "../../../contract/api";
import type { ParseResult } from "../inputs";

/** Invisible direction marks and zero-width characters, which Contacts and Mail add to copied text. */
const FORMAT_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
/** `Pat Lee <pat@example.com>` */
const NAMED_MAILBOX = /^[^<>@\r\n]*<([^<>]+)>$/;

export function parseRecipient(text: string): ParseResult<string> {
  const mailbox = text.replace(FORMAT_CHARACTERS, "").trim();
  if (mailbox === "") return { ok: false, message: "Enter an email address." };

  const address = mailbox.replace(NAMED_MAILBOX, "$1").replace(/^mailto:|[,;]$/gi, "");
  const result = recipientSchema.safeParse(address);
  if (result.success) return { ok: true, value: result.data };
  return address.split("@").length > 2
    ? { ok: false, message: `Enter one address per field, up to ${MAX_RECIPIENT_COUNT}.` }
    : { ok: false, message: "Enter an address like name@example.com." };
}

type RecipientsResult =
  | { ok: true; recipients: string[] }
  /** One message per field, null where the field is valid. */
  | { ok: false; messages: (string | null)[] };

/** Parses a form's recipient fields, ignoring blank ones and repeats. At least one is required. */
export function parseRecipients(texts: readonly string[]): RecipientsResult {
  const isAllBlank = texts.every((text) => text.trim() === "");
  const results = texts.map((text, index) =>
    text.trim() !== "" || (isAllBlank && index === 0) ? parseRecipient(text) : null,
  );
  const messages = results.map((result) => (result && !result.ok ? result.message : null));
  if (messages.some((message) => message !== null)) return { ok: false, messages };

  const addresses = results.flatMap((result) => (result?.ok ? [result.value] : []));
  const keys = addresses.map((address) => address.toLowerCase());
  return {
    ok: true,
    recipients: addresses.filter((address, index) => keys.indexOf(address.toLowerCase()) === index),
  };
}
