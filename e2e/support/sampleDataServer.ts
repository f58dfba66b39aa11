import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { loadSampleData } from '../../dev/sampleData';
import type { SampleServices } from '../../dev/sampleData/people';

/**
 * Loads the sample data on the first request, and answers every request when that load has ended.
 * The sample logins are fixed, so Playwright's worker processes have to share one load.
 */
export function createSampleDataServer(services: SampleServices) {
  let load: Promise<void> | undefined;
  return createServer(async (_request, response) => {
    load ??= loadSampleData(services);
    try {
      await load;
      response.writeHead(204).end();
    } catch (error) {
      response.writeHead(500).end(inspect(error));
    }
  });
}
