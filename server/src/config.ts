import { z } from "zod";

const DEFAULT_UV_THREADPOOL_SIZE = 4;

function createIntegerSchema(defaultValue: number, min = 1, max = 1_000_000_000) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .int(error)
    .min(min, error)
    .max(max, error)
    .default(defaultValue);
}

const databaseUrlSchema = z
  .string({ error: "is required, for example postgres://user:password@localhost:5432/mileage" })
  .regex(/^postgres(ql)?:\/\//, "must start with postgres://");

const environmentSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    REGION_DIRECTORY: z.string({ error: "is required: the --output-directory of region:build" }),
    PORT: createIntegerSchema(3000, 0, 65_535),
    HOST: z.string().optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" })
      .optional(),
    MAIL_FROM: z.string().includes("@", "must contain an e-mail address").optional(),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 0, 10),
    CORS_ORIGINS: z
      .string()
      .transform((origins) => origins.split(",").map((origin) => origin.trim()))
      .default([]),
    GEOCODE_RATE_LIMIT_PER_MINUTE: createIntegerSchema(600),
    ROUTES_RATE_LIMIT_PER_MINUTE: createIntegerSchema(300),
    REPORT_RATE_LIMIT_PER_HOUR: createIntegerSchema(60),
    RECIPIENT_RATE_LIMIT_PER_DAY: createIntegerSchema(20),
    REPORT_SIZE_LIMIT_MB: createIntegerSchema(10, 1, 100),
    REQUEST_TIMEOUT_MS: createIntegerSchema(10_000, 100, 14_000),
    DATABASE_POOL_SIZE: createIntegerSchema(10, 2, 1000),
    // Read by Node at launch. Valhalla routes on this pool, one request per thread.
    UV_THREADPOOL_SIZE: createIntegerSchema(DEFAULT_UV_THREADPOOL_SIZE, 1, 1024),
  })
  .refine((environment) => !environment.SMTP_URL || environment.MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "is required when SMTP_URL is set",
  });

export type Config = z.infer<typeof environmentSchema>;
type Environment = Record<string, string | undefined>;

/** Throws an error that names every missing or invalid variable. */
export function parseConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}`).join("\n"),
    );
  }
  return data;
}
