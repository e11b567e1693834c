import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestStore } from '@dev/testing/TestStore';

async function renderStock(options = {}) {
  const store = await createTestStore();
  store.createItem({ productCode: 'RG-10', name: 'Dome ring', karat: 22, grossWeightG: 4.2 });
  store.createItem({ productCode: 'RG-2', name: 'Halo ring', grossWeightG: 3.001, price: 900 });
  store.createItem({
    productCode: 'SC-1',
    name: 'Curb chain',
    metalType: 'Silver',
    karat: null,
    quantity: 3,
    grossWeightG: 10,
    price: 40,
  });
  return { store, ...(await renderApp(store, options)) };
}

function listVisibleNames() {
  return screen.getAllByText(/^\w+ (ring|chain)$/).map(text => text.props.children);
}

async function chooseFilterValue(user, chipName, valueName) {
  await pressButton(user, chipName);
  await user.press(await screen.findByRole('checkbox', { name: valueName }));
  await pressButton(user, 'Done');
}

it('shows the count and the weight of the stock', async () => {
  await renderStock();

  expect(await screen.findByText('3 items')).toBeOnTheScreen();
  expect(screen.getByText('37.201 g in stock')).toBeOnTheScreen();
});

it('filters by metal and karat', async () => {
  const { user } = await renderStock();

  await chooseFilterValue(user, 'Metal', 'Gold, 2 items');
  await chooseFilterValue(user, 'Karat', '22K, 1 item');

  expect(listVisibleNames()).toEqual(['Dome ring']);
});

it('widens a search when one of its chips is removed', async () => {
  const { user } = await renderStock();
  await user.paste(screen.getByLabelText('Search'), 'rings over 20g');
  await screen.findByText('No matching items');

  await pressButton(user, 'Remove Over 20 g');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('rings');
  expect(await screen.findByText('2 items')).toBeOnTheScreen();
});

it('lists an item that another phone adds', async () => {
  const { store } = await renderStock();

  store.createItem({ name: 'Twist ring' });

  expect(await screen.findByText('Twist ring')).toBeOnTheScreen();
});

it('opens the items of a summary row', async () => {
  const { user } = await renderStock();
  await pressButton(user, 'Summary');

  await pressButton(user, /No price/);

  expect(await screen.findByRole('button', { name: 'Remove No price' })).toBeOnTheScreen();
  expect(listVisibleNames()).toEqual(['Dome ring']);
});

it('shares the summary as text', async () => {
  const { user, device } = await renderStock();
  await pressButton(user, 'Summary');

  await pressButton(user, 'Share summary');

  expect(device.sharedTexts).toEqual([expect.stringContaining('In stock\n3 items · 5 pieces')]);
});

it('opens a similar item from the detail of another', async () => {
  const { user } = await renderStock();
  await pressButton(user, /Dome ring/);
  await screen.findByText('Similar in stock');

  await pressButton(user, /Halo ring/);

  expect(await screen.findByRole('heading', { name: 'RG-2' })).toBeOnTheScreen();
});

it('offers staff no activity, import or export', async () => {
  const { user } = await renderStock({ role: 'staff' });

  await pressButton(user, 'More');

  expect(await screen.findByText('Move by scanning')).toBeOnTheScreen();
  expect(screen.queryByText(/Activity|Import|Export/)).toBeNull();
});
