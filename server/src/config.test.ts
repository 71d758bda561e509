import { parseConfig } from "./config";

const requiredVariables = {
  DATABASE_URL: "postgres://localhost/mileage",
  REGION_DIRECTORY: "region",
};

test("names every missing variable at once", () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL is required.*\nREGION_DIRECTORY is required/);
});

test("treats an empty variable as unset", () => {
  const config = parseConfig({ ...requiredVariables, PORT: "", SMTP_URL: " " });
  expect([config.PORT, config.SMTP_URL]).toEqual([3000, undefined]);
});

test.each([
  [{ PORT: "http" }, "PORT must be an integer from 0 to 65535"],
  [{ GEOCODE_RATE_LIMIT_PER_MINUTE: "0" }, "GEOCODE_RATE_LIMIT_PER_MINUTE must be an integer"],
  [{ DATABASE_URL: "localhost" }, "DATABASE_URL must start with postgres://"],
  [{ SMTP_URL: "smtp://localhost" }, "MAIL_FROM is required when SMTP_URL is set"],
  [{ SMTP_URL: "localhost:25", MAIL_FROM: "a@example.com" }, "SMTP_URL must be an smtp://"],
])("refuses %j", (variables, expectedMessage) => {
  expect(() => parseConfig({ ...requiredVariables, ...variables })).toThrow(expectedMessage);
});
