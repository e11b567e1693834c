import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fake-api/errors';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestStore } from '@dev/testing/TestStore';

const EVENTS_ROUTE = 'GET /stores/:storeId/items/:id/events';
const CONFLICT_PAGE = {
  results: [
    {
      id: 'event',
      type: 'edit',
      field: 'price',
      oldValue: '900.000',
      newValue: '950.000',
      reason: '',
      isConflict: true,
      userEmail: 'staff@example.com',
      at: '2027-01-09T09:00:00Z',
    },
  ],
  nextCursor: null,
};

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function openItem(fields = {}, role = 'owner') {
  const item = store.createItem(fields);
  const app = await renderApp(store, { role });
  await pressButton(app.user, /Signet ring/);
  return { ...app, item };
}

function expectServerItems(items) {
  return waitFor(() => expect(store.owner.items.listItems()).toMatchObject(items));
}

it('gives the last piece the status that the user picks', async () => {
  const { user } = await openItem();
  await pressButton(user, 'Adjust quantity');
  await pressButton(user, 'Decrease quantity');
  await pressButton(user, 'Melted');

  await user.press(screen.getByRole('radio', { name: 'Archived' }));
  await pressButton(user, 'Save');

  await expectServerItems([{ quantity: 0, status: 'archived' }]);
});

it('shows an offline move in the history as waiting', async () => {
  store.owner.locations.createLocation({ name: 'Safe' });
  const { user, device } = await openItem();
  await act(async () => device.setConnected(false));

  await pressButton(user, 'Move location');
  await user.press(screen.getByRole('radio', { name: 'Safe' }));

  expect(await screen.findByText('Location: Showcase A → Safe')).toBeOnTheScreen();
  expect(screen.getByText(/Waiting to sync/)).toBeOnTheScreen();
});

it('puts a missing item back in stock', async () => {
  const { user } = await openItem({ status: 'missing' });

  await pressButton(user, /Has it turned up/);
  await user.press(screen.getByRole('radio', { name: /In stock/ }));

  await expectServerItems([{ quantity: 1, status: 'in_stock' }]);
});

it('marks a conflict in the history, with both values', async () => {
  store.api.supplyRoute(EVENTS_ROUTE, () => CONFLICT_PAGE);

  await openItem();

  expect(await screen.findByText('Price: 900 EUR → 950 EUR')).toBeOnTheScreen();
  expect(screen.getByText(/^Conflict/)).toBeOnTheScreen();
});

it('loads the history again after a failure', async () => {
  store.api.supplyRoute(EVENTS_ROUTE, () => {
    throw new FakeApiError(503, 'unavailable', 'Unavailable');
  });
  const { user } = await openItem();
  await screen.findByText('History couldn’t be loaded');
  store.api.supplyRoute(EVENTS_ROUTE, () => CONFLICT_PAGE);

  await pressButton(user, 'Try again');

  expect(await screen.findByText('Price: 900 EUR → 950 EUR')).toBeOnTheScreen();
});

it('deletes an item after confirmation', async () => {
  const { user } = await openItem();

  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete item');

  await expectServerItems([]);
});

it('offers staff no way to delete', async () => {
  await openItem({}, 'staff');

  expect(await screen.findByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('says so when another phone deletes the item', async () => {
  const { item } = await openItem();

  store.owner.items.deleteItem(item.id);

  expect(await screen.findByText('This item was deleted')).toBeOnTheScreen();
});
