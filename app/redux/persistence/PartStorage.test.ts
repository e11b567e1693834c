import { MemoryStorage } from '@dev/testing/MemoryStorage';

import { PartStorage } from './PartStorage';

let storage;
let partStorage;

const buildParts = (length, value) =>
  Array.from({ length }, (_, index) => [`part/${index}`, value]);
const readAfterRestart = () => new PartStorage(storage, 'prefix').readParts();

function failCall(methodName, failingCallNumber) {
  const callMethod = storage[methodName].bind(storage);
  let callCount = 0;
  storage[methodName] = argument =>
    ++callCount === failingCallNumber ? Promise.reject(new Error('Killed')) : callMethod(argument);
}

beforeEach(() => {
  storage = new MemoryStorage();
  partStorage = new PartStorage(storage, 'prefix');
});

it.each([1, 2, 3])('keeps every old part when call %i of a large write fails', async callNumber => {
  await partStorage.writeParts(buildParts(150, 'old'));
  failCall('setMany', callNumber);

  await expect(partStorage.writeParts(buildParts(150, 'new'))).rejects.toThrow('Killed');

  expect([...(await readAfterRestart()).parts]).toEqual(buildParts(150, 'old'));
});

it('replaces more than 999 parts and leaves no stale key', async () => {
  await partStorage.writeParts(buildParts(1300, 'old'));

  await partStorage.writeParts(buildParts(1299, 'new'), ['part/1299']);

  expect([...(await readAfterRestart()).parts]).toEqual(buildParts(1299, 'new'));
  expect(storage.values.size).toBe(1300);
});

it('splits a large value between surrogate pairs', async () => {
  const text = '💍'.repeat(600_000);

  await partStorage.writeParts([['text', text]]);
  storage.values.forEach((value, key) => storage.values.set(key, Buffer.from(value).toString()));

  expect((await readAfterRestart()).parts.get('text') === text).toBe(true);
});

it('reads as empty after an interrupted erasure', async () => {
  await partStorage.writeParts(buildParts(600, 'old'));
  failCall('removeMany', 3);

  await expect(partStorage.eraseAllParts()).rejects.toThrow('Killed');

  expect(await readAfterRestart()).toEqual({ parts: new Map(), damagedNames: [] });
});
