import { createScheduler } from '../scheduler';

let abortController: AbortController;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  abortController = new AbortController();
});

afterEach(() => jest.useRealTimers());

describe('createScheduler', () => {
  it('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const runTimesS: number[] = [];
    const scheduler = createScheduler(async () => {
      runTimesS.push(Date.now() / 1000);
      return false;
    }, abortController.signal);

    await scheduler.requestRun();
    await jest.advanceTimersByTimeAsync(1_400_000);

    expect(runTimesS).toEqual([0, 5, 35, 155, 755, 1355]);
  });

  it('serves simultaneous requests with one run', async () => {
    const job = jest.fn().mockResolvedValue(true);
    const scheduler = createScheduler(job, abortController.signal);

    await Promise.all([scheduler.requestRun(), scheduler.requestRun(), scheduler.retryNow()]);

    expect(job).toHaveBeenCalledTimes(1);
  });

  it('cancels its retry on abort', async () => {
    await createScheduler(async () => false, abortController.signal).requestRun();

    abortController.abort();

    expect(jest.getTimerCount()).toBe(0);
  });
});
