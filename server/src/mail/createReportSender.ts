import { createTransport } from "nodemailer";

import type { SendReportRequest } from "../../../contract/api";
import { ApiError } from "../ApiError";
import type { Config } from "../config";
import { createWorkQueue } from "../http/createWorkQueue";
import { createMailContent } from "./createMailContent";
import { createRecipientQuota } from "./createRecipientQuota";
import { parseReport } from "./parseReport";
import { renderMailHtml } from "./renderMailHtml";
import { renderMailText } from "./renderMailText";
import { summarizeReport } from "./summarizeReport";

const SMTP_CONNECTION_COUNT = 5;
const MAX_QUEUED_MAIL_COUNT = 20;
const AUTHENTICATION_REQUIRED_CODE = 530;

export interface ReportSender {
  /** Resolves once the relay has accepted the mail for every recipient; else throws an `ApiError`. */
  sendReport(request: SendReportRequest): Promise<void>;
  close(): void;
}

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

/** Returns null when `SMTP_URL` is not set. */
export function createReportSender(config: Config): ReportSender | null {
  if (!config.SMTP_URL) return null;

  const timeoutMs = config.REQUEST_TIMEOUT_MS;
  const transport = createTransport({
    url: config.SMTP_URL,
    pool: true,
    maxConnections: SMTP_CONNECTION_COUNT,
    // The phone retries; a second retry loop here could deliver a mail twice.
    maxRequeues: 0,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const { enqueue } = createWorkQueue({
    concurrency: SMTP_CONNECTION_COUNT,
    maxQueueLength: MAX_QUEUED_MAIL_COUNT,
    timeoutMs,
  });
  const quota = createRecipientQuota(config.RECIPIENT_RATE_LIMIT_PER_DAY);

  /** The quota follows what the relay did, even when the request has timed out by then. */
  async function deliverMail(recipients: string[], message: ReturnType<typeof composeMessage>) {
    await quota.consume(recipients);
    const to = recipients.map((address) => ({ name: "", address }));
    const { accepted, rejected } = await transport
      .sendMail({ ...message, from: config.MAIL_FROM, to })
      .catch(async (error: SmtpError) => {
        await quota.refund(recipients);
        throw convertSmtpError(error);
      });
    if (rejected.length > 0) throw createPartialDeliveryError(rejected.length, accepted.length);
  }

  return {
    async sendReport(request) {
      const message = composeMessage(request);
      await enqueue(() => deliverMail(removeDuplicates(request.recipients), message));
    },
    close() {
      transport.close();
      quota.close();
    },
  };
}

function composeMessage({ subject, csv }: SendReportRequest) {
  const content = createMailContent(summarizeReport(parseReport({ subject, csv })));
  return {
    subject,
    text: renderMailText(content),
    html: renderMailHtml(content),
    headers: { "Auto-Submitted": "auto-generated" },
    attachments: [
      {
        filename: content.attachmentName,
        content: Buffer.from(csv),
        contentType: "text/csv; charset=utf-8",
      },
    ],
  };
}

function removeDuplicates(recipients: string[]): string[] {
  return [...new Map(recipients.map((address) => [address.toLowerCase(), address])).values()];
}

/**
 * True when the relay refused a recipient or the message for good. A refused login or sender is
 * the operator's to fix, so it counts as temporary and the phone keeps the report queued.
 */
function isPermanentRejection({ command, responseCode = 0 }: SmtpError): boolean {
  const concernsMail = command === "RCPT TO" || command === "DATA";
  return concernsMail && responseCode >= 500 && responseCode !== AUTHENTICATION_REQUIRED_CODE;
}

function convertSmtpError(cause: SmtpError): ApiError {
  if (!isPermanentRejection(cause)) {
    return new ApiError(503, "relay_unavailable", "The mail relay is unavailable", { cause });
  }
  return cause.command === "RCPT TO"
    ? new ApiError(422, "recipient_rejected", "recipients: the mail relay refused every address")
    : new ApiError(422, "mail_rejected", "The mail relay refused the message");
}

/** A 202 would hide the refusal, and a 503 would make the phone mail the accepted recipients again. */
function createPartialDeliveryError(rejectedCount: number, acceptedCount: number): ApiError {
  const message = `recipients: the mail relay refused ${rejectedCount} and accepted ${acceptedCount}`;
  return new ApiError(422, "recipient_rejected", message);
}
