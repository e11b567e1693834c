import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fake-api/errors';
import { pressButton, pressDialogButton, renderApp } from '@dev/testing/renderApp';
import { createTestStore } from '@dev/testing/TestStore';

async function createStockedStore() {
  const store = await createTestStore();
  store.createItem({ productCode: 'RG-1', barcodeId: 'B1', grossWeightG: 3.42 });
  store.createItem({
    productCode: 'CH-1',
    barcodeId: 'B2',
    name: 'Curb chain',
    quantity: 5,
    grossWeightG: 10,
  });
  return store;
}

function startAudit(store, { name = 'Stock count', tags = [] } = {}) {
  const audit = store.owner.audits.startAudit({ name });
  store.staff.audits.recordEntries(
    audit.id,
    tags.map(tag => ({ tag })),
  );
  return audit;
}

async function openAudit(store, role = 'owner') {
  const app = await renderApp(store, { role, initialTab: 'Audits' });
  await pressButton(app.user, /Stock count/);
  return app;
}

async function openSession({ role, tags } = {}) {
  const store = await createStockedStore();
  const audit = startAudit(store, { tags });
  return { store, audit, ...(await openAudit(store, role)) };
}

const findTab = name => screen.findByRole('tab', { name });
const queryButton = name => screen.queryByRole('button', { name });

describe('starting an audit', () => {
  it('is disabled in an empty store', async () => {
    await renderApp(await createTestStore(), { initialTab: 'Audits' });

    expect(screen.getByText('No audits yet.')).toBeOnTheScreen();
    expect(queryButton('New audit')).toBeDisabled();
  });

  it('is disabled, with the reason, while another is open', async () => {
    const store = await createStockedStore();
    startAudit(store);

    await renderApp(store, { initialTab: 'Audits' });

    expect(screen.getByText('Close the open audit before starting another.')).toBeOnTheScreen();
    expect(queryButton('New audit')).toBeDisabled();
  });

  it('expects only the items of the selected locations', async () => {
    const store = await createStockedStore();
    store.createItem({ locationId: store.owner.locations.createLocation({ name: 'Safe' }).id });
    const { user } = await renderApp(store, { initialTab: 'Audits' });

    await pressButton(user, 'New audit');
    await user.press(screen.getByRole('radio', { name: 'Selected locations' }));
    await user.press(screen.getByRole('checkbox', { name: /Safe/ }));
    await pressButton(user, 'Start audit');

    expect(await screen.findByText('0 of 1 found')).toBeOnTheScreen();
  });
});

describe('the open audit', () => {
  it('takes a ticked piece off the weight still to find', async () => {
    const { user } = await openSession();

    await user.press(screen.getByRole('checkbox', { name: 'RG-1 found' }));

    expect(await screen.findByText('50.000 g still to find')).toBeOnTheScreen();
  });

  it('undoes a tick', async () => {
    const { user } = await openSession();
    await user.press(screen.getByRole('checkbox', { name: 'RG-1 found' }));

    await pressButton(user, 'Undo');

    expect(await findTab('Missing 2')).toBeOnTheScreen();
  });

  it('replaces a count by a typed one, and adds to that', async () => {
    const { user } = await openSession({ tags: ['B2'] });

    await pressButton(user, /Curb chain/);
    await pressButton(user, 'Enter count');
    await user.paste(await screen.findByLabelText('Pieces counted'), '3');
    await pressButton(user, 'Save count');
    await pressButton(user, 'Count one more CH-1');

    expect(await screen.findByText('4 of 5')).toBeOnTheScreen();
  });

  it('removes an unexpected line', async () => {
    const { user } = await openSession({ tags: ['X999'] });

    await user.press(await findTab('Unexpected 1'));
    await pressButton(user, 'Remove X999');

    expect(await screen.findByText('Nothing unexpected')).toBeOnTheScreen();
  });

  it('shows a scan from another phone', async () => {
    const { store, audit } = await openSession();

    store.staff.audits.recordEntries(audit.id, [{ tag: 'B1' }]);

    expect(await findTab('Found 1')).toBeOnTheScreen();
  });

  it('renders a scan only once the counting screen has closed', async () => {
    const { user, store, audit } = await openSession();
    await pressButton(user, 'Scan');

    store.staff.audits.recordEntries(audit.id, [{ tag: 'B1' }]);
    await screen.findByText('1 of 2 found');

    expect(screen.getByText('Found 0', { includeHiddenElements: true })).toBeOnTheScreen();
    await pressButton(user, 'Done');
    expect(await findTab('Found 1')).toBeOnTheScreen();
  });

  it('counts offline, and cannot be closed', async () => {
    const { user, device } = await openSession();
    await act(async () => device.setConnected(false));

    await user.press(screen.getByRole('checkbox', { name: 'RG-1 found' }));

    expect(await findTab('Found 1')).toBeOnTheScreen();
    expect(screen.getByText('Closing the audit needs a connection.')).toBeOnTheScreen();
    expect(queryButton('Close audit')).toBeDisabled();
  });

  it('closes after a confirmation with the missing count, and opens the report', async () => {
    const { user } = await openSession({ tags: ['B2'] });

    await pressButton(user, 'Close audit');
    await screen.findByText(/^1 item will be reported missing, and 1 item is short\./);
    await pressDialogButton(user, 'Close this audit?', 'Close audit');

    expect(await screen.findByLabelText('Missing, and 1 short: 1')).toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    const { user } = await openSession();

    await pressButton(user, 'More');
    await pressButton(user, /Discard audit/);
    await pressDialogButton(user, 'Discard this audit?', 'Discard audit');

    expect(await screen.findByText('No audits yet.')).toBeOnTheScreen();
  });

  it.each([
    ['closeAudit', 'This audit is closed'],
    ['discardAudit', 'This audit was discarded'],
  ])('says so after %s on another phone', async (method, expectedTitle) => {
    const { store, audit } = await openSession({ role: 'staff' });

    store.owner.audits[method](audit.id);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers staff no way to close or discard', async () => {
    await openSession({ role: 'staff' });

    expect(await findTab('Missing 2')).toBeOnTheScreen();
    expect(queryButton(/Close audit|More/)).toBeNull();
  });
});

describe('the report', () => {
  async function createAuditedStore() {
    const store = await createStockedStore();
    store.owner.audits.closeAudit(startAudit(store, { tags: ['B1'] }).id);
    return store;
  }

  it('exports its PDF offline', async () => {
    const { user, device } = await openAudit(await createAuditedStore());
    await act(async () => device.setConnected(false));

    await pressButton(user, 'Export PDF');

    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
    expect(device.pdfRequests[0].html).toMatch(/CH-1.*RG-1/);
    expect(queryButton('Apply corrections')).toBeDisabled();
  });

  it('fetches the lines of an older audit', async () => {
    const store = await createAuditedStore();
    store.owner.audits.closeAudit(startAudit(store, { name: 'Recount' }).id);

    await openAudit(store);

    expect(await screen.findByText('Curb chain')).toBeOnTheScreen();
    expect(screen.queryByText('Signet ring')).toBeNull();
  });

  it('offers staff no corrections', async () => {
    await openAudit(await createAuditedStore(), 'staff');

    expect(queryButton('Export PDF')).toBeEnabled();
    expect(queryButton('Apply corrections')).toBeNull();
  });

  it('loads the corrections again after a failure', async () => {
    const store = await createAuditedStore();
    store.api.supplyRoute('GET /audits/:id/corrections', () => {
      store.api.supplyRoute('GET /audits/:id/corrections', () => ({
        results: [],
        nextCursor: null,
      }));
      throw new FakeApiError(503, 'unavailable', 'Try again in a moment.');
    });
    const { user } = await openAudit(store);

    await pressButton(user, 'Apply corrections');
    await pressButton(user, 'Try again');

    expect(await screen.findByText('Nothing to correct')).toBeOnTheScreen();
  });
});
