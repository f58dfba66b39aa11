import { after, before, describe, it } from 'node:test';
import { z } from 'zod';
import { checkInvariants } from './invariants';
import { startTestServer, type TestServer } from './server';
import { createSimulation, runSteps } from './simulation';

const STEP_COUNT = 60;

const { SOAK_SEED: firstSeed, SOAK_RUN_COUNT: runCount } = z
  .object({
    SOAK_SEED: z.coerce.number().int().default(1),
    SOAK_RUN_COUNT: z.coerce.number().int().positive().default(3),
  })
  .parse(process.env);

let server: TestServer;

async function runSeed(seed: number): Promise<void> {
  const simulation = await createSimulation(server, seed);
  const { tenant, devices, log } = simulation;
  try {
    await runSteps(simulation, STEP_COUNT);
    await checkInvariants(tenant, devices);
    for (const device of devices) {
      await simulation.checkDoneTasks(device);
    }
  } catch (error) {
    const command = `SOAK_SEED=${seed} SOAK_RUN_COUNT=1 npm run test:soak`;
    const steps = log.map((line, index) => `${String(index + 1).padStart(3)} ${line}`).join('\n');
    throw new Error(`${steps}\nseed ${seed} failed (${command}): ${error}`, { cause: error });
  } finally {
    devices.forEach(device => device.close());
  }
}

// With two runs at a time, Node and the API each have work while the other is busy.
describe('random work with faults loses nothing', { concurrency: 2 }, () => {
  before(async () => {
    server = await startTestServer();
  });
  after(() => server.close());

  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    it(`seed ${seed}`, () => runSeed(seed));
  }
});
