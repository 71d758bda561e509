import type { ErrorRequestHandler } from "express";
import { ZodError } from "zod";

import type { ErrorResponse } from "../../../contract/api";
import { formatValidationMessage } from "../../../contract/validationMessage";
import { ApiError } from "../ApiError";
import type { Logger } from "../logging";

const RETRY_AFTER_SECONDS = 5;

/** What `express.json()` rejects with. */
interface BodyParserError extends Error {
  status?: number;
  limit?: number;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: Error, request, response, _next) => {
    const { status, code, message, cause } = convertToApiError(error);
    if (status >= 500 && cause) logger.error({ path: request.route?.path, error: cause }, code);
    if (status === 503) response.set("Retry-After", String(RETRY_AFTER_SECONDS));
    response.status(status).json({ code, message } satisfies ErrorResponse);
  };
}

function convertToApiError(error: BodyParserError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    return new ApiError(400, "invalid_request", formatValidationMessage(error));
  }
  if (error.status === 413) {
    return new ApiError(413, "payload_too_large", `body: must be at most ${error.limit} bytes`);
  }
  if (error.status && error.status < 500) {
    return new ApiError(400, "invalid_request", "body: must be a JSON object in UTF-8");
  }
  return new ApiError(500, "internal_error", "The request failed unexpectedly", { cause: error });
}
