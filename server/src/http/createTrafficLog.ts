import type { RequestHandler } from "express";

import type { Logger } from "../logging";

export interface TrafficLog {
  countResponse: RequestHandler;
  /** Logs the responses since the last call, by endpoint and status, unless there were none. */
  flush(): void;
}

/** Counts instead of access log lines: they identify nobody, and overload does not multiply them. */
export function createTrafficLog(logger: Logger): TrafficLog {
  const responseCounts = new Map<string, number>();
  return {
    countResponse(request, response, next) {
      response.on("finish", () => {
        const key = `${request.route?.path ?? "other"} ${response.statusCode}`;
        responseCounts.set(key, (responseCounts.get(key) ?? 0) + 1);
      });
      next();
    },
    flush() {
      if (responseCounts.size === 0) return;
      logger.info({ responseCounts: Object.fromEntries(responseCounts) }, "traffic");
      responseCounts.clear();
    },
  };
}
