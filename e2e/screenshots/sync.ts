import { readFile } from "node:fs/promises";

import type { Page } from "playwright-core";

import type { SyncStatus } from "../../src/services/sync/syncStatus";
import type { ScreenState } from "../support/screenState";
import { scrollToNotice } from "../support/steps";

const SETTINGS = { scenario: "free", path: "/settings" } as const;

async function signIn(page: Page): Promise<void> {
  await page.evaluate(() => {
    dev.adapters.sync.signIn();
    return dev.services.sync.synchronize();
  });
}

/** A sync that never ends keeps any later one from replacing `status`. */
function showStatus(page: Page, status: SyncStatus): Promise<void> {
  return page.evaluate(async (status) => {
    dev.adapters.sync.getAccount = () => new Promise(() => {});
    void dev.services.sync.synchronize();
    await new Promise((resolve) => setTimeout(resolve));
    dev.services.sync.store.setState({ status });
  }, status);
}

function pressRow(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).click();
}

async function pickBackup(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressRow(page, "Restore from a backup file");
  const file = { name: "Trips 2026.json", mimeType: "application/json", buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
  await page.getByRole("dialog").waitFor();
}

async function exportBackup(page: Page): Promise<string> {
  const download = page.waitForEvent("download");
  await pressRow(page, "Export a backup file");
  return readFile(await (await download).path(), "utf8");
}

async function damageDocument(page: Page, key: string, path: string): Promise<void> {
  await signIn(page);
  await page.evaluate((key) => dev.adapters.storage.setItem(key, "{"), key);
  await page.goto(new URL(`${path}?panel=hidden&now=2026-12-15T22:30:00Z`, page.url()).href);
  await page.getByText("Part of your log is damaged").waitFor();
}

/** Uploads the scenario's log, and leaves the phone as if the app had just been installed. */
async function replacePhone(page: Page): Promise<void> {
  await signIn(page);
  await page.evaluate(() => dev.services.erase.deleteAllData("device"));
  await page.getByText("Your log is in iCloud").waitFor();
}

async function showRestoreProgress(page: Page, status: SyncStatus): Promise<void> {
  await replacePhone(page);
  await page.evaluate(() => {
    dev.adapters.sync.beforeRequest = (name) =>
      name === "fetchChanges" ? new Promise<void>(() => {}) : undefined;
  });
  await pressRow(page, "Restore my log");
  await page.getByText("Restoring your log").waitFor();
  await showStatus(page, status);
}

export const states: ScreenState[] = [
  { name: "sync-off", ...SETTINGS },
  { name: "sync-on", ...SETTINGS, prepare: signIn },
  {
    name: "sync-uploading",
    ...SETTINGS,
    prepare: (page) => showStatus(page, { phase: "uploading", fraction: 0.4 }),
  },
  ...(["/settings", "/"] as const).map((path): ScreenState => ({
    name: path === "/" ? "sync-full-today" : "sync-full",
    scenario: "free",
    path,
    async prepare(page) {
      await signIn(page);
      await page.evaluate(() => {
        dev.adapters.sync.setFailure({ code: "quotaExceeded" });
        return dev.services.sync.synchronize();
      });
      if (path === "/") await scrollToNotice(page, "iCloud storage is full");
    },
  })),
  ...(["accountChanged", "logErased", "unseenLog"] as const).map((kind): ScreenState => ({
    name: `sync-question-${kind.replace(/[A-Z]/, "-$&").toLowerCase()}`,
    scenario: "free",
    prepare: (page) => showStatus(page, { phase: "awaitingAnswer", question: { kind, id: kind } }),
  })),
  {
    name: "sync-question-vehicles",
    scenario: "subscriber",
    async prepare(page) {
      await replacePhone(page);
      await page.evaluate(async () => {
        await dev.services.vehicles.completeOnboarding("My car", null);
        await dev.services.sync.synchronize();
      });
      await page.getByText("Which vehicle is “My car”?").waitFor();
    },
  },
  { name: "sync-offer", scenario: "free", prepare: replacePhone },
  {
    name: "sync-restoring",
    scenario: "free",
    prepare: (page) => showRestoreProgress(page, { phase: "downloading", stopCount: 4210 }),
  },
  {
    name: "sync-restore-offline",
    scenario: "free",
    prepare: (page) => showRestoreProgress(page, { phase: "failed", cause: "offline" }),
  },
  {
    name: "sync-damaged-month",
    ...SETTINGS,
    prepare: (page) => damageDocument(page, "ledger/month/2026-11", "/settings"),
  },
  {
    name: "sync-damaged-profile",
    ...SETTINGS,
    prepare: (page) => damageDocument(page, "ledger/profile", "/"),
  },
  { name: "sync-delete-all", ...SETTINGS, prepare: (page) => pressRow(page, "Delete all data") },
  { name: "backup-refused", ...SETTINGS, prepare: (page) => pickBackup(page, "{}") },
  {
    name: "backup-preview-new-phone",
    ...SETTINGS,
    async prepare(page) {
      const text = await exportBackup(page);
      await page.evaluate(() => dev.services.erase.deleteAllData());
      await pressRow(page, "Skip");
      await pickBackup(page, text);
    },
  },
  {
    name: "backup-preview-deleted-since",
    ...SETTINGS,
    async prepare(page) {
      const text = await exportBackup(page);
      await page.evaluate(async () => {
        const { ledger, places, stops } = dev.services;
        const { days } = await ledger.getMonth("2026-12");
        for (const stop of days.at(-1)?.stops.slice(2) ?? []) await stops.delete(stop);
        await places.delete("place-signShop");
      });
      await pickBackup(page, text);
    },
  },
];
