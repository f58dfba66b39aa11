import { setTimeout as sleep } from 'node:timers/promises';
import concurrently, { type Command, type ConcurrentlyCommandInput } from 'concurrently';

export type ProcessDefinition = Exclude<ConcurrentlyCommandInput, string>;

export interface ProcessGroup {
  /** Resolves when every process has ended. One that ends stops the others. */
  ended: Promise<unknown>;
  stop(): Promise<unknown>;
  /** Resolves when `url` answers. Rejects at once if a process has exited. */
  waitForUrl(url: string): Promise<void>;
}

/** Keeps Expo's command line from downloading anything, and from writing a tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const STARTUP_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 15_000;

function isAnswering(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

async function waitForUrl(url: string, commands: Command[]): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isAnswering(url))) {
    const exitedCommand = commands.find(command => command.exited);
    if (exitedCommand) {
      throw new Error(`process ${exitedCommand.name} exited before ${url} answered`);
    }
    if (Date.now() > deadline) {
      throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await sleep(200);
  }
}

export function startProcesses(definitions: ProcessDefinition[]): ProcessGroup {
  const { result, commands } = concurrently(definitions, {
    prefix: 'name',
    killOthersOn: ['failure', 'success'],
  });
  // A stopped process counts as failed, and concurrently has already printed how each one ended.
  const ended = result.catch(() => undefined);
  return {
    ended,
    stop() {
      commands.forEach(command => command.kill());
      // Celery beat keeps running if SIGTERM interrupts one of its database calls.
      setTimeout(
        () => commands.forEach(command => command.kill('SIGKILL')),
        STOP_TIMEOUT_MS,
      ).unref();
      return ended;
    },
    waitForUrl: url => waitForUrl(url, commands),
  };
}
