import { resolve } from "node:path";

import { FAIRHAVEN_MATCHES } from "../fairhaven/fixedAnswers";
import { startFakeApi } from "./createFakeApi";

const DEFAULT_PORT = 4000;

async function main(): Promise<void> {
  const mailFile = resolve(process.env.MAIL_FILE ?? "output/sent-mail.txt");
  // Every interface, so that a development build on a phone can connect.
  const { url } = await startFakeApi({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    host: "0.0.0.0",
    mailFile,
  });
  console.log(`Stand-in API: ${url}\nSent mail: ${mailFile}\nAddresses to try:`);
  FAIRHAVEN_MATCHES.forEach(({ label }) => console.log(`  ${label}`));
}

main().catch((error: Error) => {
  console.error(`The stand-in API did not start: ${error.message}`);
  process.exitCode = 1;
});
