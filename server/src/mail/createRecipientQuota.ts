import { createHmac, randomBytes } from "node:crypto";

import { MemoryStore, type Options } from "express-rate-limit";

import { ApiError } from "../ApiError";

const DAY_MS = 24 * 60 * 60 * 1000;

interface RecipientQuota {
  /** Counts one mail for each recipient, or for none and rejects with a 429 `ApiError`. */
  consume(recipients: string[]): Promise<void>;
  refund(recipients: string[]): Promise<void>;
  close(): void;
}

/** Counts mails per mailbox under a hash whose key never leaves this process. */
export function createRecipientQuota(limitPerDay: number): RecipientQuota {
  const hashKey = randomBytes(32);
  const store = new MemoryStore();
  store.init({ windowMs: DAY_MS } as Options);

  function hashMailbox(recipient: string): string {
    // Providers ignore case and a `+tag`, and Gmail also the dots of the local part.
    const mailbox = recipient.toLowerCase().replace(/\+[^@]*(?=@)|\.(?=.*@)/g, "");
    return createHmac("sha256", hashKey).update(mailbox).digest("base64");
  }

  async function refund(recipients: string[]): Promise<void> {
    for (const recipient of recipients) await store.decrement(hashMailbox(recipient));
  }

  return {
    async consume(recipients) {
      for (const [index, recipient] of recipients.entries()) {
        const { totalHits } = await store.increment(hashMailbox(recipient));
        if (totalHits <= limitPerDay) continue;
        await refund(recipients.slice(0, index + 1));
        const message = `recipients: an address can receive at most ${limitPerDay} reports a day`;
        throw new ApiError(429, "rate_limited", message);
      }
    },
    refund,
    close: () => store.shutdown(),
  };
}
