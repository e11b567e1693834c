/** Three phones against the real server and PostgreSQL. docs/sync.md says how to run more seeds. */
import fc from 'fast-check';

import { startApiServer } from '../scripts/apiServer';
import { Backend } from './Backend';
import { runScenario } from './runScenario';
import { scenarioArbitrary } from './scenario';

const { SIMULATION_SEED = 1, SIMULATION_COUNT = 10, SIMULATION_SHRINK } = process.env;

const listSeeds = (firstSeed, length) => Array.from({ length }, (_, index) => firstSeed + index);

let server;
let backend;

beforeAll(async () => {
  server = await startApiServer(['--temporary']);
  backend = await Backend.createAccounts(server.url);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterAll(() => server?.stop());

function checkSeed(seed, options) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, scenario => runScenario(backend, scenario, options)),
    {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: !SIMULATION_SHRINK,
      includeErrorInReport: true,
    },
  );
}

it.each(listSeeds(Number(SIMULATION_SEED), Number(SIMULATION_COUNT)))(
  'loses nothing and counts nothing twice with seed %i',
  seed => checkSeed(seed),
  SIMULATION_SHRINK ? 3_600_000 : undefined,
);

it('finds a change applied twice when the network strips the Idempotency-Key', async () => {
  async function checkSeeds() {
    for (const seed of listSeeds(1, 20)) {
      await checkSeed(seed, { stripsIdempotencyKey: true });
    }
  }

  await expect(checkSeeds()).rejects.toThrow('Applied once');
});
