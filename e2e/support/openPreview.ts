import type { Browser, Page } from "playwright-core";

import type { ScenarioName } from "../../dev/scenarios/loadScenario";
import { BUNDLE_TIMEOUT_MS } from "./startPreviewServer";

/** Screen sizes and safe-area insets in points, by width: iPhone SE (zoomed), 14 and 15 Pro Max. */
export const PHONES = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};
export type PhoneWidth = keyof typeof PHONES;
export type Theme = "light" | "dark";

const DEFAULT_TIME = "2026-12-15T16:30:00-06:00";
const ACTION_TIMEOUT_MS = 15_000;
/** Includes writing the scenario, which is about 25 MB for `ten-years`. */
const LAUNCH_TIMEOUT_MS = 90_000;

const IS_LOADED_EXPRESSION = `window.dev && document.getElementById("root").innerText
  && !document.querySelector("[role=progressbar]")`;

export interface PreviewOptions {
  scenario?: ScenarioName;
  /** The route to open, such as "/days". */
  path?: string;
  /** The ISO time at which the app's clock stands still. */
  now?: string;
  width?: PhoneWidth;
  theme?: Theme;
}

export interface Preview {
  page: Page;
  /** Console warnings, console errors and uncaught exceptions since the launch, oldest first. */
  consoleProblems: string[];
  /** Loads the app without the dev panel. The scenario replaces the stored data. */
  launchApp(options?: PreviewOptions): Promise<void>;
  /** Changes the screen size and the safe-area insets without a reload. */
  setPhoneWidth(width: PhoneWidth): Promise<void>;
}

/** Creates a blank page, in a new browser context, for the app at `serverUrl`. */
export async function createPreview(browser: Browser, serverUrl: string): Promise<Preview> {
  const page = await browser.newPage({
    deviceScaleFactor: 2,
    locale: "en-US",
    timezoneId: "America/Chicago",
    permissions: ["clipboard-read", "clipboard-write"],
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const consoleProblems: string[] = [];
  page.on("pageerror", (error) => consoleProblems.push(error.message));
  page.on("console", (message) => {
    // Chromium logs every failed request, including those that a state causes on purpose.
    if (message.text().startsWith("Failed to load resource")) return;
    if (["warning", "error"].includes(message.type())) consoleProblems.push(message.text());
  });

  const session = await page.context().newCDPSession(page);
  // tsx wraps named functions in this helper, including those passed to page.evaluate.
  await page.addInitScript("globalThis.__name = (target) => target");

  async function setPhoneWidth(width: PhoneWidth) {
    const { height, insets } = PHONES[width];
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize({ width, height });
  }

  async function launchApp({
    scenario = "first-launch",
    path = "/",
    now = DEFAULT_TIME,
    width = 390,
    theme = "light",
  }: PreviewOptions = {}) {
    await setPhoneWidth(width);
    await page.emulateMedia({ colorScheme: theme });
    consoleProblems.length = 0;

    const url = new URL(path, serverUrl);
    url.searchParams.set("scenario", scenario);
    url.searchParams.set("now", now);
    url.searchParams.set("panel", "hidden");
    await page.goto(url.href, { timeout: BUNDLE_TIMEOUT_MS });
    await page
      .waitForFunction(IS_LOADED_EXPRESSION, null, {
        timeout: LAUNCH_TIMEOUT_MS,
      })
      .catch(() => {
        throw new Error(`The app did not render at ${url.href}\n${consoleProblems.join("\n")}`);
      });
  }

  return { page, consoleProblems, launchApp, setPhoneWidth };
}

export async function openPreview(
  browser: Browser,
  serverUrl: string,
  options?: PreviewOptions,
): Promise<Preview> {
  const preview = await createPreview(browser, serverUrl);
  await preview.launchApp(options);
  return preview;
}
