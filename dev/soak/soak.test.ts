import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { z } from 'zod';
import { countEvents, COVERED_EVENTS, type EventCounts } from './coverage';
import { checkInvariants } from './invariants';
import { startTestServer, type TestServer } from './server';
import { createSimulation, runSteps } from './simulation';

const STEP_COUNT = 60;
const DEFAULT_RUN_COUNT = 3;

const { SOAK_SEED: firstSeed, SOAK_RUN_COUNT: runCount } = z
  .object({
    SOAK_SEED: z.coerce.number().int().default(1),
    SOAK_RUN_COUNT: z.coerce.number().int().positive().default(DEFAULT_RUN_COUNT),
  })
  .parse(process.env);

let server: TestServer;

async function runSeed(seed: number): Promise<EventCounts> {
  const simulation = await createSimulation(server, seed);
  const { tenant, devices, log } = simulation;
  try {
    await runSteps(simulation, STEP_COUNT);
    await checkInvariants(tenant, devices);
    for (const device of devices) {
      await simulation.checkDoneTasks(device);
    }
    return await countEvents(tenant, devices);
  } catch (error) {
    const command = `SOAK_SEED=${seed} SOAK_RUN_COUNT=1 npm run test:soak`;
    const steps = log.map((line, index) => `${String(index + 1).padStart(3)} ${line}`).join('\n');
    throw new Error(`${steps}\nseed ${seed} failed (${command}): ${error}`, { cause: error });
  } finally {
    devices.forEach(device => device.close());
  }
}

describe('random work with faults', () => {
  const seedCounts: EventCounts[] = [];

  before(async () => {
    server = await startTestServer();
  });
  after(() => server.close());

  // With two runs at a time, Node and the API each have work while the other is busy.
  describe('loses nothing', { concurrency: 2 }, () => {
    for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
      it(`seed ${seed}`, async () => void seedCounts.push(await runSeed(seed)));
    }
  });

  // One seed, repeated to study its failure, may lack an event.
  describe('includes', { skip: runCount < DEFAULT_RUN_COUNT }, () => {
    for (const event of COVERED_EVENTS) {
      it(event, test => {
        const counts = seedCounts.map(eventCounts => eventCounts[event]).filter(count => count > 0);
        const total = counts.reduce((sum, count) => sum + count, 0);
        test.diagnostic(`${total} times, in ${counts.length} of ${seedCounts.length} seeds`);

        assert(total > 0, `no seed contains the event ${event}`);
      });
    }
  });
});
