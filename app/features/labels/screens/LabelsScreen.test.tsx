import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestStore } from '@dev/testing/TestStore';

async function renderLabels(...itemFields) {
  const store = await createTestStore();
  itemFields.forEach(fields => store.createItem(fields));
  const { user, device } = await renderApp(store, { role: 'staff', initialTab: 'Settings' });
  await pressButton(user, 'Labels');
  return { user, device };
}

it('leaves out sold items until the user includes them', async () => {
  await renderLabels({}, { status: 'sold', quantity: 0 });
  await screen.findByRole('button', { name: 'Print 1 label' });

  fireEvent(screen.getByLabelText('Include items not in stock'), 'valueChange', true);

  expect(screen.getByRole('button', { name: 'Print 2 labels' })).toBeEnabled();
});

it('toggles a switch by a press on its title', async () => {
  const { user } = await renderLabels({});

  await user.press(await screen.findByText('Always use Data Matrix'));

  expect(screen.getByRole('switch', { name: 'Always use Data Matrix' })).toBeChecked();
});

it('names an item whose tag cannot be printed', async () => {
  await renderLabels({ productCode: 'RG-7', barcodeId: 'É7' });

  expect(await screen.findByText('RG-7 · Signet ring')).toBeOnTheScreen();
  expect(screen.getByText('A barcode can’t hold these letters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nothing to print' })).toBeDisabled();
});

it('remembers the label format', async () => {
  const { user } = await renderLabels({});
  await user.press(await screen.findByRole('radio', { name: /^Rat-tail/ }));

  await pressButton(user, 'Close');
  await pressButton(user, 'Labels');

  expect(await screen.findByRole('radio', { name: /^Rat-tail/ })).toBeChecked();
});
