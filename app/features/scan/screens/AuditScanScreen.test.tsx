import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '@dev/testing/renderApp';
import { enterReaderInput, showBarcode } from '@dev/testing/scanning';
import { createTestStore } from '@dev/testing/TestStore';

async function startCounting() {
  const store = await createTestStore();
  store.owner.locations.createLocation({ name: 'Safe' });
  store.createItem({ productCode: 'RG-1', name: 'Signet ring', barcodeId: 'B100' });
  store.createItem({ productCode: 'CH-1', rfidTagId: 'R200', barcodeId: 'B200', quantity: 12 });
  const audit = store.owner.audits.startAudit();
  const { user, device } = await renderApp(store, { role: 'staff', initialTab: 'Scan' });
  await pressButton(user, /Count the open audit/);
  return { store, audit, user, device };
}

it('counts a single piece once', async () => {
  const { device } = await startCounting();

  await enterReaderInput('B100');
  await enterReaderInput('B100');

  expect(await screen.findByText('Already counted · RG-1')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 found')).toBeOnTheScreen();
  expect(device.hapticEvents).toEqual(['success', 'warning']);
});

it('counts the repeats of a lot’s RFID tag once, with one haptic', async () => {
  const { device } = await startCounting();

  await enterReaderInput('R200', 'R200', 'R200');

  expect(await screen.findByText('Already counted · CH-1')).toBeOnTheScreen();
  expect(screen.getByText('1 of 12 · CH-1')).toBeOnTheScreen();
  expect(device.hapticEvents).toEqual(['success']);
});

it.each([
  ['3 of 12', 'three reads of its barcode', () => enterReaderInput('B200', 'B200', 'B200')],
  ['1 of 12', '30 camera frames', device => showBarcode(device, 'B200', 30)],
])('counts a lot as %s after %s', async (expectedCount, _name, scanLot) => {
  const { device } = await startCounting();

  await scanLot(device);

  expect(await screen.findByText(`${expectedCount} · CH-1`)).toBeOnTheScreen();
});

it('undoes a scan', async () => {
  const { user } = await startCounting();
  await enterReaderInput('B100');

  await pressButton(user, 'Undo scan of Signet ring');

  expect(await screen.findByText('Scan undone · RG-1')).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 found')).toBeOnTheScreen();
});

it('records its own entry for a piece that another phone has counted', async () => {
  const { store, audit } = await startCounting();
  store.owner.audits.recordEntries(audit.id, [{ tag: 'B100' }]);
  await screen.findByText('1 of 2 found');

  await enterReaderInput('B100');

  const listEntries = () => store.owner.audits.listLines(audit.id).flatMap(line => line.entries);
  await waitFor(() => expect(listEntries()).toHaveLength(2));
  expect(screen.getByText('Already counted · RG-1')).toBeOnTheScreen();
});

it('finds a piece in another location and shows it as misplaced', async () => {
  const { user } = await startCounting();
  await pressButton(user, 'Any location');
  await user.press(screen.getByRole('radio', { name: 'Safe' }));

  await enterReaderInput('B100');

  expect(await screen.findByText('Misplaced: recorded in Showcase A')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 found')).toBeOnTheScreen();
});

it('confirms nothing before the scan is stored', async () => {
  const { device } = await startCounting();
  device.storage.setMany = () => new Promise(() => undefined);

  await enterReaderInput('B100', 'B100');

  expect(screen.queryByText(/RG-1/)).toBeNull();
  expect(device.hapticEvents).toEqual([]);
});

it('says so when a scan cannot be stored', async () => {
  const { device } = await startCounting();
  device.storage.isWritable = false;

  await enterReaderInput('B100', 'B100');

  expect(await screen.findByText(/RG-1/)).toHaveTextContent('Not saved, scan it again · RG-1');
  expect(screen.getByText('0 of 2 found')).toBeOnTheScreen();
});

it('counts offline', async () => {
  const { device } = await startCounting();
  await act(async () => device.setConnected(false));

  await enterReaderInput('B100');

  expect(await screen.findByText('Found · RG-1')).toBeOnTheScreen();
  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
});

it.each([
  ['closeAudit', 'This audit is closed'],
  ['discardAudit', 'This audit was discarded'],
])('stops scanning after %s on another phone', async (method, expectedTitle) => {
  const { store, audit, device } = await startCounting();

  store.owner.audits[method](audit.id);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(device.activeCameras.size).toBe(0);
});

it('leads from a discarded audit to the Audits tab', async () => {
  const { store, audit, user } = await startCounting();
  store.owner.audits.discardAudit(audit.id);

  await pressButton(user, 'Back to audits');

  expect(await screen.findByText('No audits yet.')).toBeOnTheScreen();
});
