import { MAX_ATTEMPT_COUNT } from '../../src/config/sync';
import { requeueGroup } from '../../src/services/sync/queue';
import { createTask } from '../../src/services/tasks';
import { CodedError, TransportError } from '../../src/utils/errors';
import { createRandom, type Random } from '../sampleData/random';
import { CHECKLIST_STEPS } from './checklistSteps';
import { createDevice, type Device } from './device';
import { createDoneTaskCheck } from './invariants';
import {
  NETWORK_FAULTS,
  type NetworkConditions,
  REFRESH_PATH,
  RELIABLE_CONDITIONS,
} from './network';
import type { TestServer } from './server';
import { SHIFT_STEPS } from './shiftSteps';
import { listOwnSites, selectWeightedKey, StepSkippedError } from './stepContext';
import { buildTask, TASK_STEPS } from './taskSteps';
import { addMember, createTenant, setMemberAccess, type Tenant } from './tenant';

/** Four devices of three people, driven by one seed. */
export interface Simulation {
  tenant: Tenant;
  devices: Device[];
  random: Random;
  /** One line for each step and each injected fault. */
  log: string[];
  checkDoneTasks(device: Device): Promise<void>;
}

interface Step {
  weight: number;
  run(simulation: Simulation, device: Device): Promise<unknown>;
}

const WORK_STEPS = { ...CHECKLIST_STEPS, ...TASK_STEPS, ...SHIFT_STEPS };
const CLOCK_OFFSETS_MINUTES = [0, 0, -10, 10, -180, 180, -2880, 2880];
const MAX_ACTION_COUNT = 8;
const FAULT_PROBABILITY = 0.35;
const MAX_STATEMENT_COUNT_BEFORE_KILL = 90;

async function doWork({ random, log }: Simulation, device: Device): Promise<void> {
  const ownSites = await listOwnSites(device);
  const site = ownSites.find(({ id }) => id === device.activeSiteId) ?? ownSites[0];
  if (!site) {
    return;
  }
  device.activeSiteId = site.id;
  const name = selectWeightedKey(random, WORK_STEPS);
  log.push(`  ${name} at ${site.name}`);
  try {
    await WORK_STEPS[name].run({ device, random, site, text: `Line ${log.length}` });
  } catch (error) {
    if (!(error instanceof CodedError || error instanceof StepSkippedError)) {
      throw error;
    }
    log.push(`    not possible: ${error instanceof CodedError ? error.code : 'nothing to act on'}`);
  }
  await device.recordEntries();
}

async function syncWithFaults(device: Device, conditions: NetworkConditions): Promise<void> {
  try {
    await device.sync({ conditions });
  } catch (error) {
    if (!(error instanceof TransportError)) {
      throw error;
    }
  }
}

function createUnreliableConditions(simulation: Simulation, device: Device): NetworkConditions {
  const { random, log } = simulation;
  return {
    selectFault(path) {
      const isFaulty = path !== '/me' && random.nextBoolean(FAULT_PROBABILITY);
      const fault = isFaulty ? random.nextElement(NETWORK_FAULTS) : null;
      log.push(`  ${path}: ${fault ?? 'delivered'}`);
      return fault;
    },
    async beforeResponse() {
      if (random.nextBoolean(0.3)) {
        await doWork(simulation, device);
      }
    },
  };
}

const STEPS = {
  work: {
    weight: 30,
    async run(simulation, device) {
      const actionCount = simulation.random.nextInteger(1, MAX_ACTION_COUNT);
      for (let index = 0; index < actionCount; index += 1) {
        await doWork(simulation, device);
      }
    },
  },
  sync: {
    weight: 10,
    run: ({ random }, device) => device.sync({ isFull: random.nextBoolean(0.3) }),
  },
  syncUnreliably: {
    weight: 8,
    run: (simulation, device) =>
      syncWithFaults(device, createUnreliableConditions(simulation, device)),
  },
  exhaustAttempts: {
    weight: 1,
    async run({ random }, device) {
      const fault = random.nextElement(['portalPage', 'portalJson', 'badGateway'] as const);
      for (let index = 0; index < MAX_ATTEMPT_COUNT; index += 1) {
        await syncWithFaults(device, { ...RELIABLE_CONDITIONS, selectFault: () => fault });
      }
    },
  },
  expireAccessToken: {
    weight: 2,
    run: (_simulation, device) => device.expireAccessToken(),
  },
  disturbRefresh: {
    weight: 3,
    async run({ random, log }, device) {
      const fault = random.nextBoolean(0.5) ? 'lostResponse' : random.nextElement(NETWORK_FAULTS);
      log.push(`  ${REFRESH_PATH}: ${fault}`);
      await device.expireAccessToken();
      await syncWithFaults(device, {
        ...RELIABLE_CONDITIONS,
        selectFault: path => (path === REFRESH_PATH ? fault : null),
      });
    },
  },
  killDuringSync: {
    weight: 3,
    async run({ random }, device) {
      device.remainingStatementCount = random.nextInteger(0, MAX_STATEMENT_COUNT_BEFORE_KILL);
      await device.sync().catch(error => {
        if (device.remainingStatementCount >= 0) {
          throw error;
        }
      });
      await device.restart();
    },
  },
  deliverDelayedRequests: {
    weight: 2,
    run: (_simulation, device) => device.network.deliverDelayedRequests(),
  },
  setClock: {
    weight: 2,
    async run({ random, log }, device) {
      const offsetMinutes = random.nextElement(CLOCK_OFFSETS_MINUTES);
      log.push(`  offset of ${offsetMinutes} minutes`);
      device.clockOffsetMs = offsetMinutes * 60_000;
    },
  },
  switchSite: {
    weight: 1,
    async run({ random, tenant }, device) {
      device.activeSiteId = random.nextElement(tenant.siteIds);
    },
  },
  changeAccess: {
    weight: 4,
    async run({ random, tenant, log }, device) {
      const role = random.nextElement(['worker', 'supervisor', 'supervisor'] as const);
      const siteIndexes = random.nextElement<(0 | 1)[]>([[0], [0, 1], [0, 1], [1]]);
      log.push(`  ${role} of sites ${siteIndexes}`);
      const siteIds = siteIndexes.map(index => tenant.siteIds[index]);
      await setMemberAccess(tenant, device.account, { role, siteIds });
    },
  },
  resolveFailure: {
    weight: 10,
    async run({ random, log }, device) {
      const [group] = await device.listFailedGroups();
      if (!group) {
        return;
      }
      const isRetry = random.nextBoolean(0.5);
      log.push(`  ${isRetry ? 'retry' : 'discard'} "${group.label}" (${group.failureCode})`);
      await (isRetry ? requeueGroup(device.context.database, group) : device.discard(group));
    },
  },
} satisfies Record<string, Step>;

export async function createSimulation(server: TestServer, seed: number): Promise<Simulation> {
  const tenant = await createTenant(server);
  const { siteIds } = tenant;
  const supervisor = await addMember(tenant, 'supervisor', { role: 'supervisor', siteIds });
  const worker = await addMember(tenant, 'worker', { role: 'worker', siteIds: [siteIds[0]] });
  const colleague = await addMember(tenant, 'colleague', { role: 'worker', siteIds: [siteIds[0]] });
  const supervisorDevice = await createDevice(tenant, supervisor);
  await supervisorDevice.sync();
  // Every device starts with the same tasks, so that conflicts are frequent.
  for (const { displayName, userId } of [worker, colleague]) {
    await createTask(supervisorDevice.context, buildTask(siteIds[0], displayName, userId));
  }
  const devices = [
    supervisorDevice,
    await createDevice(tenant, worker),
    await createDevice(tenant, worker, "worker's second device"),
    await createDevice(tenant, colleague),
  ];
  for (const device of devices) {
    await device.sync();
  }
  const checkDoneTasks = createDoneTaskCheck(tenant);
  return { tenant, devices, random: createRandom(seed), log: [], checkDoneTasks };
}

export async function runSteps(simulation: Simulation, stepCount: number): Promise<void> {
  const { devices, random, log } = simulation;
  for (let index = 0; index < stepCount; index += 1) {
    const device = random.nextElement(devices);
    const name = selectWeightedKey(random, STEPS);
    log.push(`${device.name}: ${name}`);
    await STEPS[name].run(simulation, device);
    if (name !== 'work') {
      await simulation.checkDoneTasks(device);
    }
  }
}
