import { parseRecipient, parseRecipients } from "./recipients";

test.each([
  [" Pat@Example.com ", "Pat@Example.com"],
  ["pat@example.com\n", "pat@example.com"],
  ["Pat Lee <pat@example.com>", "pat@example.com"],
  ["mailto:pat@example.com", "pat@example.com"],
  ["pat@example.com,", "pat@example.com"],
  ["\u202Dpat+tax@example.co.uk\u202C", "pat+tax@example.co.uk"],
])("parseRecipient accepts %j", (text, expected) => {
  expect(parseRecipient(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ["pat@example", "Enter an address like name@example.com."],
  ["pat.lee@example", "Enter an address like name@example.com."],
  ["pat\n@example.com", "Enter an address like name@example.com."],
  ["pat@example.com\r\nBcc: sam@example.com", "Enter one address per field, up to 3."],
  ["pat@example.com, sam@example.com", "Enter one address per field, up to 3."],
  [" ", "Enter an email address."],
])("parseRecipient refuses %j", (text, expectedMessage) => {
  expect(parseRecipient(text)).toEqual({ ok: false, message: expectedMessage });
});

test("parseRecipients ignores blank fields and repeats", () => {
  expect(parseRecipients(["", "Pat@example.com", "pat@example.com"])).toEqual({
    ok: true,
    recipients: ["Pat@example.com"],
  });
});

test("parseRecipients requires one recipient", () => {
  expect(parseRecipients(["", ""])).toEqual({
    ok: false,
    messages: ["Enter an email address.", null],
  });
});

test("parseRecipients reports an error at the index of its field", () => {
  expect(parseRecipients(["pat@example.com", "sam"])).toEqual({
    ok: false,
    messages: [null, "Enter an address like name@example.com."],
  });
});
