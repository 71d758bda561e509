import type { RequestHandler } from "express";
import { rateLimit, type Options } from "express-rate-limit";

/** Limits requests per IPv4 address or IPv6 /56 subnet, in this process's memory. */
export function createClientRateLimit(
  options: Pick<Options, "limit" | "windowMs">,
): RequestHandler {
  return rateLimit({
    standardHeaders: "draft-7",
    legacyHeaders: false,
    // The library's configuration checks print client addresses to the console.
    validate: false,
    message: {
      code: "rate_limited",
      message: `At most ${options.limit} requests are allowed in ${options.windowMs / 1000} s`,
    },
    ...options,
  });
}
