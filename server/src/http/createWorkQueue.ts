import {
  bulkhead,
  BulkheadRejectedError,
  TaskCancelledError,
  timeout,
  TimeoutStrategy,
} from "cockatiel";
import type { RequestHandler } from "express";

import { ApiError } from "../ApiError";

export interface WorkQueueOptions {
  concurrency: number;
  /** Tasks that may wait for a slot. One more is refused at once. */
  maxQueueLength: number;
  /** Covers the wait and the task. */
  timeoutMs: number;
}

export interface WorkQueue {
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Middleware that refuses a request before its body is parsed, which makes overload cheaper. */
  refuseWhenFull: RequestHandler;
}

const OVERLOADED_ERROR = new ApiError(
  503,
  "overloaded",
  "The server is at capacity; retry shortly",
);

/**
 * Bounds the memory and latency of one kind of work, and rejects the excess with a 503. A task
 * that times out while waiting never starts. One that times out while running keeps its slot until
 * it ends, because neither Valhalla nor SMTP can be interrupted.
 */
export function createWorkQueue(options: WorkQueueOptions): WorkQueue {
  const slots = bulkhead(options.concurrency, options.maxQueueLength);
  const deadline = timeout(options.timeoutMs, {
    strategy: TimeoutStrategy.Aggressive,
    abortOnReturn: false,
  });

  async function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      return await deadline.execute(({ signal }) =>
        // The bulkhead stops draining its queue at an aborted entry, so the task checks the signal.
        slots.execute(() => {
          signal.throwIfAborted();
          return task();
        }),
      );
    } catch (error) {
      if (error instanceof BulkheadRejectedError) throw OVERLOADED_ERROR;
      if (error instanceof TaskCancelledError) {
        throw new ApiError(503, "timeout", `The request took over ${options.timeoutMs} ms`);
      }
      throw error;
    }
  }

  return {
    enqueue,
    refuseWhenFull: (_request, _response, next) =>
      slots.queueSlots > 0 ? next() : next(OVERLOADED_ERROR),
  };
}
