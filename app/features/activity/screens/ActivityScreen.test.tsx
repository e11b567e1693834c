import { act, screen } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fake-api/errors';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestStore } from '@dev/testing/TestStore';

const EVENTS_ROUTE = 'GET /stores/:storeId/events';
const DELETION = {
  id: 'deletion',
  itemId: '00000000-0000-4000-8000-0000000000aa',
  productCode: 'RG-1',
  itemName: 'Dome ring',
  userEmail: 'owner@example.com',
  type: 'delete',
  field: '',
  oldValue: '',
  newValue: '',
  reason: '',
  isConflict: false,
  at: '2020-03-02T16:40:00',
};
const CREATION = { ...DELETION, id: 'creation', type: 'create', at: '2020-03-01T09:00:00' };

async function renderActivity(listEvents, { isConnected = true } = {}) {
  const store = await createTestStore();
  store.api.supplyRoute(EVENTS_ROUTE, listEvents);
  const { user, device } = await renderApp(store);
  await act(async () => device.setConnected(isConnected));
  await pressButton(user, 'More');
  await pressButton(user, 'Activity');
  return { store, user, device };
}

it('shows who deleted an item, and on which day', async () => {
  await renderActivity(() => ({ results: [DELETION], nextCursor: null }));

  expect(await screen.findByRole('heading', { name: '2 Mar 2020' })).toBeOnTheScreen();
  expect(screen.getByText('Deleted')).toBeOnTheScreen();
  expect(screen.getByText('RG-1 · Dome ring')).toBeOnTheScreen();
  expect(screen.getByText('16:40 · owner@example.com')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderActivity(({ query }) =>
    query.get('cursor')
      ? { results: [CREATION], nextCursor: null }
      : { results: [DELETION], nextCursor: 'older' },
  );

  expect(await screen.findByRole('heading', { name: '1 Mar 2020' })).toBeOnTheScreen();
});

it('loads once the phone is back online', async () => {
  const listEvents = () => ({ results: [DELETION], nextCursor: null });
  const { device } = await renderActivity(listEvents, { isConnected: false });
  await screen.findByText('Activity needs a connection');

  act(() => device.setConnected(true));

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});

it('tries again after an error', async () => {
  const { store, user } = await renderActivity(() => {
    throw new FakeApiError(500, 'internal_error', 'The server had a problem.');
  });
  await screen.findByText('The server had a problem.');
  store.api.supplyRoute(EVENTS_ROUTE, () => ({ results: [], nextCursor: null }));

  await pressButton(user, 'Try again');

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});
