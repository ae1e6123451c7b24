import { createBackgroundJob } from "@/lib/time/background-job";

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => jest.restoreAllMocks());

test("the retry delay doubles up to a minute", async () => {
  const startSeconds: number[] = [];
  const job = createBackgroundJob(async () => {
    startSeconds.push(Date.now() / 1000);
    throw new Error("unreachable");
  }, jest.fn());

  await job.run();
  await jest.advanceTimersByTimeAsync(183_000);

  expect(startSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test("calls during an execution share one further execution", async () => {
  const execute = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const job = createBackgroundJob(execute, jest.fn());
  void job.run();
  await jest.advanceTimersByTimeAsync(50);

  void job.run();
  void job.run();
  await jest.advanceTimersByTimeAsync(1000);

  expect(execute).toHaveBeenCalledTimes(2);
});

test("a stopped job is not retried", async () => {
  const execute = jest.fn().mockRejectedValue(new Error("unreachable"));
  const job = createBackgroundJob(execute, jest.fn());
  await job.run();

  job.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(execute).toHaveBeenCalledTimes(1);
});
