import { createStorage } from './storage';

const mockDatabase = { setMany: jest.fn(), removeMany: jest.fn() };

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDatabase,
}));

beforeEach(() => jest.clearAllMocks());

it('does not start a call while an earlier one is pending', async () => {
  const storage = createStorage();
  mockDatabase.setMany.mockReturnValue(new Promise(() => {}));

  void storage.setMany({ key: 'value' });
  void storage.removeMany(['key']);
  await new Promise(setImmediate);

  expect(mockDatabase.setMany).toHaveBeenCalledWith({ key: 'value' });
  expect(mockDatabase.removeMany).not.toHaveBeenCalled();
});

it('reports a failed write and runs the next call', async () => {
  const storage = createStorage();
  mockDatabase.setMany.mockRejectedValue(new Error('SQLITE_FULL'));

  const results = await Promise.allSettled([
    storage.setMany({ key: 'value' }),
    storage.removeMany(['key']),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
