import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, typeText } from "../../dev/testing/daySteps";
import { renderApp } from "../../dev/testing/renderApp";

async function openSheet() {
  const app = await renderApp({ scenario: "empty-subscriber", initialUrl: "/reports" });
  await pressButton("Email now");
  await typeText("Recipient 1", " Pat@Example.com ");
  return app;
}

test("mails the period on screen to the trimmed recipient", async () => {
  const { api } = await openSheet();

  await pressButton("Send");

  expect(await screen.findByText("Report sent")).toBeVisible();
  expect(api.sentMails).toMatchObject([
    { recipients: ["Pat@Example.com"], subject: expect.stringMatching(/to 2026-12-31$/) },
  ]);
});

test("queues the report while offline and sends it on reconnection", async () => {
  const { api, fakes } = await openSheet();
  fakes.network.setConnected(false);
  await pressButton("Send");
  expect(await screen.findByText(/^Report queued/)).toBeVisible();

  fakes.network.setConnected(true);

  await waitFor(() => expect(api.sentMails).toHaveLength(1));
});

test("stays open with the cause and the typed recipient after a 4xx", async () => {
  const { api } = await openSheet();
  api.setFailure("/reports/send", 413);

  await pressButton("Send");

  expect(await screen.findByText(/too large to email/)).toBeVisible();
  expect(screen.getByLabelText("Recipient 1")).toHaveDisplayValue(" Pat@Example.com ");
});
