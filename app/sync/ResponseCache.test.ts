import { MemoryStorage } from '@dev/testing/MemoryStorage';

import { ResponseCache } from './ResponseCache';

let storage;
let cache;

beforeEach(() => {
  storage = new MemoryStorage();
  cache = new ResponseCache(storage, 'responses');
});

const readLines = id => cache.readResponse('auditLines', id);

function storeLines(id, lines = [id]) {
  cache.storeResponse('auditLines', id, lines);
  return readLines(id);
}

it('returns a response above 2 MB after a restart', async () => {
  await storeLines('may', ['x'.repeat(3_000_000)]);

  cache = new ResponseCache(storage, 'responses');

  expect((await readLines('may'))[0]).toHaveLength(3_000_000);
});

it('evicts the audit that was fetched least recently', async () => {
  for (const id of ['may', 'june', 'july', 'may', 'august']) {
    await storeLines(id);
  }

  expect([await readLines('may'), await readLines('june')]).toEqual([['may'], undefined]);
});

it('keeps the previous response when a write fails', async () => {
  await storeLines('may', ['old']);
  storage.isWritable = false;

  expect(await storeLines('may', ['new'])).toEqual(['old']);
});

it('treats damaged values as absent', async () => {
  await storeLines('may');
  [...storage.values.keys()]
    .filter(key => key.includes('/value'))
    .forEach(key => storage.values.set(key, '['));

  expect([await readLines('may'), await storeLines('june')]).toEqual([undefined, ['june']]);
});

it('stores nothing once it is erased', async () => {
  cache.storeResponse('auditLines', 'may', []);

  await cache.eraseAndClose();
  await storeLines('june');

  expect(storage.values.size).toBe(0);
});
