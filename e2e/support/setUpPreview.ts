import type { Browser } from "playwright-core";

import { launchBrowser } from "./launchBrowser";
import { openPreview, type Preview, type PreviewOptions } from "./openPreview";
import { BUNDLE_TIMEOUT_MS, type PreviewServer, startPreviewServer } from "./startPreviewServer";

/** Runs a dev server and Chromium for the calling test file. Returns the function that opens a page. */
export function setUpPreview(): (options?: PreviewOptions) => Promise<Preview> {
  let browser: Browser;
  let server: PreviewServer;

  beforeAll(async () => {
    browser = await launchBrowser();
    server = await startPreviewServer();
    // The first page waits for Metro to build the bundle, which no test's timeout should include.
    await openPreview(browser, server.url);
  }, BUNDLE_TIMEOUT_MS);

  // browser and server are undefined if beforeAll failed.
  afterEach(() => Promise.all(browser?.contexts().map((context) => context.close()) ?? []));

  afterAll(() => Promise.all([browser?.close(), server?.stop()]));

  return (options) => openPreview(browser, server.url, options);
}
