import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton, typeText } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import {
  FIRST_SEND_TIME,
  FIRST_SUBJECT,
  WEEKLY_SCHEDULE,
} from "../../../dev/testing/reportSchedule";

const renderSchedule = (options = { scenario: "empty-subscriber" }) =>
  renderApp({ ...options, initialUrl: "/schedule" });

async function saveRecipient(text) {
  await typeText("Recipient 1", text);
  await pressButton("Save");
}

const getSchedule = (services) => services.ledger.store.getState().profile.reportSchedule;

test("acceptance check 11: a weekly report is queued while mail is unreachable, and ok after the next launch", async () => {
  const { api, fakes } = await renderSchedule();
  fireEvent.press(await screen.findByRole("radio", { name: "Weekly" }));
  await saveRecipient("pat@example.com");
  await screen.findByText("Mon, Dec 21, 2026");

  api.setFailure("/reports/send", "disconnect");
  fakes.clock.setTime(FIRST_SEND_TIME);
  await fakes.backgroundTask.run();
  expect(await screen.findByText("Queued")).toBeVisible();

  api.setFailure("/reports/send", null);
  await renderSchedule({ fakes });

  expect(await screen.findByText("OK")).toBeVisible();
  expect(screen.getByText("Dec 21, 2026 at 8:00 AM")).toBeVisible();
  expect(api.sentMails).toMatchObject([
    { recipients: ["pat@example.com"], subject: FIRST_SUBJECT },
  ]);
});

test("saves the chosen day and hour with a trimmed recipient, and asks for notifications", async () => {
  const { fakes, services } = await renderSchedule();
  await pressButton(/Send day/);
  await pressButton("15");
  await pressButton(/Send hour/);
  await pressButton("5 PM");

  await saveRecipient(" Pat@Example.com ");

  await screen.findByText("Tue, Dec 15, 2026");
  expect(getSchedule(services)).toMatchObject({
    frequency: "monthly",
    dayOfMonth: 15,
    hour: 17,
    recipients: ["Pat@Example.com"],
  });
  expect(fakes.notifications.isPermitted).toBe(true);
});

test.each(["pat@example", "pat\n@example.com"])("refuses the recipient %j", async (text) => {
  const { services } = await renderSchedule();

  await saveRecipient(text);

  expect(await screen.findByText("Enter an address like name@example.com.")).toBeVisible();
  expect(getSchedule(services)).toBeNull();
});

test("shows a refused report as failed, with its cause and a way to send it again", async () => {
  const { api, services } = await renderSchedule();
  await services.reportDelivery.saveSchedule(WEEKLY_SCHEDULE);
  api.setFailure("/reports/send", 413);
  await pressButton("Send now");
  await pressButton("Send");
  expect(await screen.findByText("Failed")).toBeVisible();
  expect(screen.getByText(/too large to email/)).toBeVisible();

  api.setFailure("/reports/send", null);
  await pressButton("Send again");

  expect(await screen.findByText("OK")).toBeVisible();
  expect(api.sentMails).toMatchObject([{ subject: "Mileage report: 2026-12-06 to 2026-12-12" }]);
});

test("leads a free user to Subscription", async () => {
  const { getPathname } = await renderSchedule({ scenario: "empty" });

  await pressButton("See the subscription");

  await waitFor(() => expect(getPathname()).toBe("/subscription"));
});
