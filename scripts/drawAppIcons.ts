import path from "node:path";

import { launchBrowser } from "../e2e/support/launchBrowser";
import { themeColors } from "../src/theme/colors";
import { REPOSITORY_ROOT } from "./expoCli";
import { runMain } from "./runMain";

const SIZE = 1024;

/** Three stops chained by a road: two rings, and a solid destination. */
function drawStopChain(color: string, backgroundColor: string): string {
  return `<g stroke="${color}" stroke-width="60" stroke-linecap="round">
    <path d="M290 752H640a120 120 0 0 0 0-240H384a120 120 0 0 1 0-240H734" fill="none" />
    <circle cx="290" cy="752" r="70" fill="${backgroundColor}" stroke-width="52" />
    <circle cx="512" cy="512" r="70" fill="${backgroundColor}" stroke-width="52" />
    <circle cx="734" cy="272" r="96" fill="${color}" stroke="none" />
  </g>`;
}

const { light, dark } = themeColors;

const images = [
  { name: "icon", color: dark.accent, backgroundColor: dark["on-accent"] },
  { name: "splash-light", color: light.accent, backgroundColor: light.canvas },
  { name: "splash-dark", color: dark.accent, backgroundColor: dark.canvas },
];

runMain(async () => {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { name, color, backgroundColor } of images) {
    await page.setContent(
      `<body style="margin: 0; background: ${backgroundColor}">
        <svg display="block" viewBox="0 0 ${SIZE} ${SIZE}">${drawStopChain(color, backgroundColor)}</svg>
      </body>`,
    );
    await page.screenshot({ path: path.join(REPOSITORY_ROOT, `assets/${name}.png`) });
  }
  await browser.close();
});
