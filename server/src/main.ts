import { parseConfig } from "./config";
import { createLogger } from "./logging";
import { startServer } from "./startServer";

async function main(): Promise<void> {
  const logger = createLogger();
  const server = await startServer(parseConfig(process.env), logger);

  // The listeners stay in place, because a terminal and npm each deliver the same signal.
  const signalReceived = new Promise<NodeJS.Signals>((resolve) => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve);
  });
  logger.info({ port: server.port }, "Listening");

  logger.info({ signal: await signalReceived }, "Shutting down");
  await server.close();
  // An SMTP connection whose request timed out may still be open.
  process.exit(0);
}

main().catch((error: Error) => {
  console.error(`The server cannot run:\n${error.message}`);
  process.exit(1);
});
