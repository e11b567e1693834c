import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { pickSpreadsheet } from './pickSpreadsheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async (path: string) => path === '/caches/spreadsheet',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: async () => ({ size: 42 }),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const pickMock = pick as jest.Mock;
const keepLocalCopyMock = keepLocalCopy as jest.Mock;

beforeEach(() => {
  keepLocalCopyMock.mockImplementation(async ({ files }) => [
    { status: 'success', localUri: `file:///caches/${files[0].fileName}` },
  ]);
});

it.each([
  ['Stock 1/2.csv', 'text/csv', 'Stock 1/2.csv', 'text/csv'],
  [null, null, 'spreadsheet', 'application/octet-stream'],
])('copies a document with name %s and type %s', async (name, type, expectedName, expectedType) => {
  pickMock.mockResolvedValue([{ uri: 'content://documents/1', name, type, size: null }]);

  expect(await pickSpreadsheet()).toEqual({
    uri: 'file:///caches/vitrine/picked/spreadsheet',
    name: expectedName,
    type: expectedType,
    byteCount: 42,
  });
});

it('returns null when the user cancels', async () => {
  pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickSpreadsheet()).toBeNull();
});

it('rejects on any other picker error', async () => {
  pickMock.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickSpreadsheet()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

it('rejects when the copy fails', async () => {
  pickMock.mockResolvedValue([{ uri: 'content://documents/1' }]);
  keepLocalCopyMock.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(pickSpreadsheet()).rejects.toThrow('Copying content://documents/1 failed: ENOSPC');
});
