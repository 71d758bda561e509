import PostalMime from "postal-mime";

import { createReportFixture } from "../../testing/createReportFixture";
import { startTestApp } from "../../testing/startTestApp";
import { startTestRelay } from "../../testing/startTestRelay";

const USER_TEXT = 'Peña 🚗, "quoted"\nsecond line </script><b>x';
const report = createReportFixture([{ vehicle: USER_TEXT, from: USER_TEXT, note: USER_TEXT }]);

let relay, app;

async function startServers(relayOptions = {}, environment = {}) {
  relay = await startTestRelay(relayOptions);
  app = await startTestApp({
    environment: {
      SMTP_URL: relay.url,
      MAIL_FROM: "Mileage Ledger <reports@example.org>",
      ...environment,
    },
  });
}

afterEach(async () => {
  await app.close();
  await relay.close();
});

const sendReport = (overrides = {}) => app.post("/reports/send", { ...report, ...overrides });

/** A relay handler that refuses with `responseCode`, quoting the address as real relays do. */
function createRefusal(responseCode, shouldRefuse = (_address) => true) {
  return ({ address }, _session, callback) =>
    callback(
      shouldRefuse(address) ? Object.assign(new Error(`<${address}>`), { responseCode }) : null,
    );
}

function createDataRefusal(responseCode) {
  return (stream, session, callback) =>
    stream.resume().on("end", () => createRefusal(responseCode)({}, session, callback));
}

describe("delivery", () => {
  test("attaches the CSV byte for byte under the period's file name", async () => {
    await startServers();
    expect((await sendReport()).status).toBe(202);

    const { subject, attachments } = await PostalMime.parse(relay.mails[0].source);
    expect(subject).toBe(report.subject);
    expect(attachments.map(({ filename }) => filename)).toEqual([
      "mileage-2026-01-01-to-2026-12-31.csv",
    ]);
    expect(Buffer.from(attachments[0].content)).toEqual(Buffer.from(report.csv));
  });

  test("puts the totals in both bodies, and none of the sender's text", async () => {
    await startServers();
    await sendReport();

    const { text, html } = await PostalMime.parse(relay.mails[0].source);
    for (const body of [text, html]) {
      expect(body).toContain("$7.60");
      expect(body).toContain("Mileage only");
      expect(body).not.toMatch(/Peña|<b>x|Prairie/);
    }
  });

  test("sends once to each distinct, trimmed recipient", async () => {
    await startServers();
    await sendReport({ recipients: [" a@example.com ", "b@example.com", "a@example.com"] });
    expect(relay.mails.map((mail) => mail.recipients)).toEqual([
      ["a@example.com", "b@example.com"],
    ]);
  });
});

describe("relay failures", () => {
  test("answers 503 when the relay is down", async () => {
    await startServers();
    await relay.close();
    expect(await sendReport()).toMatchObject({ status: 503, body: { code: "relay_unavailable" } });
  });

  test.each(["onConnect", "onRcptTo"])(
    "answers 503 when the relay stalls in %s",
    async (handler) => {
      await startServers({ [handler]: () => {} }, { REQUEST_TIMEOUT_MS: "300" });
      expect((await sendReport()).status).toBe(503);
    },
  );

  test.each([
    ["451 to the recipient", { onRcptTo: createRefusal(451) }, 503, "relay_unavailable"],
    ["451 to the message", { onData: createDataRefusal(451) }, 503, "relay_unavailable"],
    ["550 to the recipient", { onRcptTo: createRefusal(550) }, 422, "recipient_rejected"],
    ["550 to the message", { onData: createDataRefusal(550) }, 422, "mail_rejected"],
    ["550 to MAIL_FROM", { onMailFrom: createRefusal(550) }, 503, "relay_unavailable"],
    ["a login demand", { authOptional: false }, 503, "relay_unavailable"],
  ])("maps %s", async (_title, relayOptions, status, code) => {
    await startServers(relayOptions);
    expect(await sendReport()).toMatchObject({ status, body: { code } });
  });

  test.each([451, 550])(
    "answers 422, which is not retried, when one of two recipients gets %d",
    async (responseCode) => {
      await startServers({
        onRcptTo: createRefusal(responseCode, (address) => address[0] === "b"),
      });
      const response = await sendReport({ recipients: ["a@example.com", "b@example.com"] });
      expect(response).toMatchObject({ status: 422, body: { code: "recipient_rejected" } });
    },
  );

  test("logs no recipient, CSV text or client address", async () => {
    await startServers({ onRcptTo: createRefusal(451, (address) => address[0] === "b") });
    await sendReport();
    await sendReport({ recipients: ["b@example.com"] });
    await sendReport({ csv: USER_TEXT });

    const log = app.readLog();
    expect(log).toContain('"responseCode":451');
    expect(log).not.toMatch(/example\.com|Peña|Prairie|2026-|127\.0\.0\.1/);
  });
});

describe("relay abuse", () => {
  test.each([
    ["a foreign CSV", { csv: "offer,link\r\nPrize,example.com" }, "csv"],
    ["a foreign subject", { subject: "You have won" }, "subject"],
    ["a header in the subject", { subject: `${report.subject}\r\nBcc: b@example.com` }, "subject"],
    [
      "a header in a recipient",
      { recipients: ["a@example.com\r\nBcc: b@example.com"] },
      "recipients.0",
    ],
    ["a list in a recipient", { recipients: ["a@example.com,b@example.com"] }, "recipients.0"],
    ["a control character in a recipient", { recipients: ["a\0@example.com"] }, "recipients.0"],
    ["a 6 MB recipient", { recipients: [`a@${"a.".repeat(3e6)},`] }, "recipients.0"],
    ["a recipient without a dot", { recipients: ["pat@example"] }, "recipients.0"],
    [
      "four recipients",
      { recipients: [..."abcd"].map((name) => `${name}@example.com`) },
      "recipients",
    ],
  ])("refuses %s", async (_title, overrides, expectedField) => {
    await startServers();
    const { status, body } = await sendReport(overrides);
    expect([status, body.message.split(":")[0]]).toEqual([400, expectedField]);
    expect(relay.mails).toEqual([]);
  });

  test("answers 413 past REPORT_SIZE_LIMIT_MB", async () => {
    await startServers({}, { REPORT_SIZE_LIMIT_MB: "1" });
    expect((await sendReport({ csv: "x".repeat(1_100_000) })).status).toBe(413);
  });

  test("limits the reports of a client", async () => {
    await startServers({}, { REPORT_RATE_LIMIT_PER_HOUR: "1" });
    await sendReport();
    expect((await sendReport({ recipients: ["b@example.com"] })).status).toBe(429);
  });

  test("limits the reports to a mailbox, however it is spelled", async () => {
    await startServers({}, { RECIPIENT_RATE_LIMIT_PER_DAY: "1" });
    await sendReport({ recipients: ["pat@example.com"] });
    const { status } = await sendReport({ recipients: ["b@example.com", "P.at+1@Example.com"] });
    expect(status).toBe(429);
    expect((await sendReport({ recipients: ["b@example.com"] })).status).toBe(202);
  });

  test("does not count a temporary failure against the recipient's limit", async () => {
    const shouldRefuse = jest.fn().mockReturnValueOnce(true);
    await startServers(
      { onRcptTo: createRefusal(451, shouldRefuse) },
      { RECIPIENT_RATE_LIMIT_PER_DAY: "1" },
    );
    expect([(await sendReport()).status, (await sendReport()).status]).toEqual([503, 202]);
  });
});
