import type { Page } from "playwright-core";

import type { ScreenState } from "../support/screenState";
import { fillSheetField, scrollToNotice } from "../support/steps";
import { WEEKLY_SCHEDULE } from "../../dev/testing/reportSchedule";

const LONG_RECIPIENT =
  "accounts.receivable.and.payroll@fairhaven-certified-accountants.example.com";

function saveSchedule(page: Page, settings = WEEKLY_SCHEDULE) {
  return page.evaluate((schedule) => dev.services.reportDelivery.saveSchedule(schedule), settings);
}

/** Saves the schedule and sends its last completed week. */
async function sendLastWeek(page: Page) {
  await saveSchedule(page);
  await page.evaluate(() =>
    dev.services.reportDelivery.sendScheduledReport({
      startDate: "2026-12-06",
      endDate: "2026-12-12",
    }),
  );
}

async function rejectMail(page: Page) {
  await page.evaluate(() => {
    dev.services.api.sendReport = async () => ({
      status: "rejected",
      httpStatus: 422,
      code: "recipient_rejected",
    });
  });
}

async function openEmailSheet(page: Page) {
  await page.getByRole("button", { name: "Email now" }).click();
  await fillSheetField(page, "Recipient 1", "pat@example.com");
}

const SCHEDULE = { scenario: "subscriber", path: "/schedule" } as const;
const REPORTS = { scenario: "subscriber", path: "/reports" } as const;

export const states: ScreenState[] = [
  { name: "schedule-locked", scenario: "free", path: "/schedule" },
  {
    name: "schedule-paused",
    scenario: "lapsed",
    path: "/schedule",
    async prepare(page) {
      await saveSchedule(page);
      await page.getByText("Your schedule is paused").waitFor();
    },
  },
  { name: "schedule-new", ...SCHEDULE },
  {
    name: "schedule-invalid-recipient",
    ...SCHEDULE,
    async prepare(page) {
      await page.getByLabel("Recipient 1").fill(LONG_RECIPIENT);
      await page.getByRole("button", { name: "Add a recipient" }).click();
      await page.getByRole("textbox", { name: "Recipient 2" }).fill("pat@example");
      await page.getByRole("button", { name: "Save" }).click();
      await page.getByText("Enter an address like").waitFor();
    },
  },
  ...["day", "hour"].map((field) => ({
    name: `schedule-send-${field}`,
    ...SCHEDULE,
    async prepare(page: Page) {
      await page.getByRole("button", { name: `Send ${field}` }).click();
      await page.getByRole("dialog").waitFor();
    },
  })),
  { name: "schedule-sent", ...SCHEDULE, prepare: sendLastWeek },
  {
    name: "schedule-queued",
    ...SCHEDULE,
    async prepare(page) {
      await page.evaluate(() => dev.adapters.apiOutage.setActive(true));
      await sendLastWeek(page);
    },
  },
  {
    name: "schedule-failed",
    ...SCHEDULE,
    async prepare(page) {
      await rejectMail(page);
      await sendLastWeek(page);
    },
  },
  {
    name: "schedule-edited-without-notifications",
    ...SCHEDULE,
    async prepare(page) {
      await page.evaluate(() => dev.adapters.notifications.setPermission(false));
      await sendLastWeek(page);
      await page.evaluate(async () => {
        const { days } = await dev.services.ledger.getMonth("2026-12");
        const stop = days.find(({ date }) => date > "2026-12-06")?.stops[1];
        if (stop) await dev.services.stops.delete(stop);
      });
      await page.getByText("Changed since it was sent").waitFor();
    },
  },
  {
    name: "schedule-overdue-on-today",
    scenario: "subscriber",
    async prepare(page) {
      await rejectMail(page);
      await sendLastWeek(page);
      await scrollToNotice(page, "Your report hasn’t been sent");
    },
  },
  { name: "email-report", ...REPORTS, prepare: openEmailSheet },
  {
    name: "email-report-rejected",
    ...REPORTS,
    async prepare(page) {
      await rejectMail(page);
      await openEmailSheet(page);
      await page.getByRole("button", { name: "Send", exact: true }).click();
      await page.getByText("The report wasn’t sent").waitFor();
    },
  },
];
