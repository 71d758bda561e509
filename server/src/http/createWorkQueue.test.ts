import { createWorkQueue } from "./createWorkQueue";

function createBlockingTask() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return { run: () => released, release };
}

test("refuses a task at once when the queue is full, and finishes the admitted ones", async () => {
  const { enqueue } = createWorkQueue({ concurrency: 1, maxQueueLength: 1, timeoutMs: 10_000 });
  const blockingTask = createBlockingTask();
  const admitted = [enqueue(blockingTask.run), enqueue(async () => "second")];

  await expect(enqueue(async () => "third")).rejects.toMatchObject({
    status: 503,
    code: "overloaded",
  });
  blockingTask.release("first");
  expect(await Promise.all(admitted)).toEqual(["first", "second"]);
});

test("never starts a task that timed out in the queue, and serves the next one", async () => {
  const { enqueue } = createWorkQueue({ concurrency: 1, maxQueueLength: 5, timeoutMs: 100 });
  const blockingTask = createBlockingTask();
  const expiredTask = jest.fn();
  const results = await Promise.allSettled(
    [blockingTask.run, expiredTask, expiredTask].map(enqueue),
  );
  expect(results.map(({ reason }) => reason.code)).toEqual(["timeout", "timeout", "timeout"]);

  const nextResult = enqueue(async () => "next");
  blockingTask.release();
  expect(await nextResult).toBe("next");
  expect(expiredTask).not.toHaveBeenCalled();
});
