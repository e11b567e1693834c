import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fake-api/errors';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestStore } from '@dev/testing/TestStore';

const UPDATE_ROUTE = 'PATCH /stores/:storeId/imports/:id';
const COMMIT_ROUTE = 'POST /stores/:storeId/imports/:id/commit';
const RESULT = { createdCount: 2, updatedCount: 0, unchangedCount: 0, skippedCount: 0 };
const PREVIEW = {
  id: 'import',
  fileName: 'stock.csv',
  columns: [{ index: 0, header: 'Pcs', sampleValues: ['2'], field: null }],
  fieldOptions: [{ field: 'quantity', label: 'Quantity' }],
  defaults: {},
  neededDefaults: { metalType: 0, karat: 0, locationId: 0 },
  decimalQuestion: null,
  updateStock: false,
  stockDifferenceCount: 0,
  notices: [],
  newCount: 2,
  newRows: [],
  updatedCount: 0,
  unchangedCount: 0,
  skippedCount: 0,
  invalidCount: 0,
  totalQuantity: 0,
  newLocationCount: 0,
  newPickListValueCount: 0,
};

function createFailingHandler(status, code, message = 'Refused.') {
  return () => {
    throw new FakeApiError(status, code, message);
  };
}

async function chooseFile({ preview = PREVIEW, byteCount = 100 } = {}) {
  const store = await createTestStore();
  store.api.supplyRoute('POST /stores/:storeId/imports', () => preview);
  store.api.supplyRoute(COMMIT_ROUTE, () => RESULT);
  const { user, device } = await renderApp(store, { initialTab: 'Settings' });
  device.pickedSpreadsheet = {
    uri: 'file:///stock',
    name: 'stock.csv',
    type: 'text/csv',
    byteCount,
  };
  await pressButton(user, 'Import a spreadsheet');
  await pressButton(user, 'Choose a file');
  return { api: store.api, user, device };
}

async function mapFirstColumn(user) {
  await user.press(await screen.findByRole('tab', { name: /^Columns/ }));
  await pressButton(user, /^Pcs/);
  await user.press(await screen.findByRole('radio', { name: 'Quantity' }));
}

it('refuses a file over 25 MB without the server', async () => {
  await chooseFile({ byteCount: 25 * 1024 * 1024 + 1 });

  expect(await screen.findByText(/larger than 25 MB/)).toBeOnTheScreen();
});

it('shows the preview for a changed column', async () => {
  const { api, user } = await chooseFile();
  api.supplyRoute(UPDATE_ROUTE, ({ getBody }) => ({
    ...PREVIEW,
    columns: [{ ...PREVIEW.columns[0], field: getBody().columnMapping[0] }],
  }));

  await mapFirstColumn(user);

  expect(await screen.findByText('Columns 1 of 1')).toBeOnTheScreen();
});

it('offers no import while a change of options is unconfirmed', async () => {
  const { api, user } = await chooseFile();
  api.supplyRoute(UPDATE_ROUTE, createFailingHandler(504));

  await mapFirstColumn(user);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Import 2 items' })).toBeNull();
});

it('shows the result when a change finds the file already imported', async () => {
  const { api, user } = await chooseFile();
  api.supplyRoute(UPDATE_ROUTE, createFailingHandler(409, 'import_committed'));

  await mapFirstColumn(user);

  expect(await screen.findByText('2 items added')).toBeOnTheScreen();
});

it('names an invalid row, and asks before leaving it out', async () => {
  const invalidRows = [{ rowNumber: 4, column: 'Qty', value: '-1', message: 'Can’t be negative' }];
  const { user } = await chooseFile({ preview: { ...PREVIEW, invalidCount: 1, invalidRows } });
  await screen.findByText('Row 4 · Qty');

  await pressButton(user, 'Import 2 items');

  expect(await screen.findByText('Leave out 1 row?')).toBeOnTheScreen();
});

it('commits a refreshed preview under a new idempotency key', async () => {
  const { api, user } = await chooseFile({ preview: { ...PREVIEW, newCount: 3 } });
  api.supplyRoute(UPDATE_ROUTE, () => PREVIEW);
  api.supplyRoute(COMMIT_ROUTE, createFailingHandler(409, 'stale_preview', 'RG-1 has changed.'));
  await pressButton(user, 'Import 3 items');
  await screen.findByText('RG-1 has changed.');
  api.supplyRoute(COMMIT_ROUTE, () => RESULT);

  await pressButton(user, 'Import 2 items');

  expect(await screen.findByText('2 items added')).toBeOnTheScreen();
});

it('disables the import while offline, with the reason', async () => {
  const { device } = await chooseFile();
  await screen.findByRole('button', { name: 'Import 2 items' });

  await act(async () => device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeDisabled();
  expect(screen.getByText('Importing needs a connection.')).toBeOnTheScreen();
});

it('shares the template', async () => {
  const { user, device } = await renderApp(await createTestStore(), { initialTab: 'Settings' });
  await pressButton(user, 'Import a spreadsheet');

  await pressButton(user, 'Share a template');

  await waitFor(() => expect(device.sharedFiles).toMatchObject([{ name: 'stock-template.xlsx' }]));
  expect(device.files.contents.get('cache/spreadsheets/stock-template.xlsx')).toMatch(
    /^http:.+\/stores\/[\w-]{36}\/import-template\?format=xlsx$/,
  );
});

it('exports nothing if the phone cannot sync first', async () => {
  const store = await createTestStore();
  store.createItem();
  const { user, device } = await renderApp(store, { initialTab: 'Settings' });
  await pressButton(user, 'Export stock');
  store.api.supplyRoute('GET /stores/:storeId/changes', createFailingHandler(503, 'busy', 'Busy.'));

  await pressButton(user, 'Export 1 item');

  expect(await screen.findByText('Busy.')).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});
