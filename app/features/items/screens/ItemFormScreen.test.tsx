import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '@dev/testing/renderApp';
import { enterReaderInput, showBarcode } from '@dev/testing/scanning';
import { createTestStore } from '@dev/testing/TestStore';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function openNewItemForm() {
  const app = await renderApp(store);
  await pressButton(app.user, /^Add( item)?$/);
  return app;
}

async function openFormOfItem(buttonName = 'Edit') {
  const app = await renderApp(store);
  await pressButton(app.user, /Signet ring/);
  await pressButton(app.user, buttonName);
  return app;
}

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

async function pickOption(user, fieldLabel, optionLabel) {
  await pressButton(user, fieldLabel);
  const picker = screen.getAllByLabelText(fieldLabel).find(element => element.props.items);
  const newIndex = picker.props.items.findIndex(option => option.label === optionLabel);
  const nativeEvent = { newIndex, newValue: picker.props.items[newIndex].value };
  await act(async () => fireEvent(picker, 'change', { nativeEvent }));
  if (screen.queryByRole('button', { name: 'Done' })) {
    await pressButton(user, 'Done');
  }
}

async function fillSilverChain(user) {
  await fillFields({
    Name: 'Chain',
    'Product code': 'CH-1',
    'Product no.': '7',
    'Barcode ID': 'B100',
  });
  await pickOption(user, 'Metal type', 'Silver');
}

function expectServerItem(fields) {
  return waitFor(() =>
    expect(store.owner.items.listItems()).toContainEqual(expect.objectContaining(fields)),
  );
}

it('adds an item in a new location and opens its detail', async () => {
  const { user } = await openNewItemForm();
  await fillSilverChain(user);
  await pressButton(user, 'Location');
  await pressButton(user, 'New location…');
  await fillFields({ 'Location name': 'Tray 1' });
  await pressButton(user, 'Add location');

  await pressButton(user, 'Save');

  expect(await screen.findByRole('heading', { name: 'CH-1' })).toBeOnTheScreen();
  expect(screen.getByText('Tray 1')).toBeOnTheScreen();
  await expectServerItem({ productCode: 'CH-1', barcodeId: 'B100', quantity: 1 });
});

it.each([
  ['Generate barcode', 'Barcode ID'],
  ['Generate product no.', 'Product no.'],
])('%s fills in 8 digits', async (buttonName, label) => {
  const { user } = await openNewItemForm();

  await pressButton(user, buttonName);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(/^\d{8}$/);
});

it('fills in the barcode that the camera reads', async () => {
  const { user, device } = await openNewItemForm();
  await pressButton(user, 'Scan barcode');

  await showBarcode(device, 'b100');

  expect(await screen.findByLabelText('Barcode ID')).toHaveDisplayValue('B100');
});

it('stops requiring a tag once the RFID field has one', async () => {
  const { user } = await openNewItemForm();
  await pressButton(user, 'Save');
  await screen.findByText(/A tag is required/);

  await fillFields({ 'RFID tag ID': 'R100' });

  await waitFor(() => expect(screen.queryByText(/A tag is required/)).toBeNull());
});

it('keeps the first of two tags that a reader sends, and offers the second', async () => {
  await openNewItemForm();

  for (const text of ['R100', 'R100R101']) {
    await fillFields({ 'RFID tag ID': text });
    await act(async () =>
      fireEvent(screen.getByLabelText('RFID tag ID'), 'submitEditing', { nativeEvent: { text } }),
    );
  }

  expect(screen.getByLabelText('RFID tag ID')).toHaveDisplayValue('R100');
  expect(screen.getByText('Another tag was read too: R101')).toBeOnTheScreen();
});

it('moves a tag from the Scan tab to the other field in one tap', async () => {
  const { user } = await renderApp(store, { initialTab: 'Scan' });
  await enterReaderInput('r999');
  await pressButton(user, 'Add item with this tag');

  await pressButton(user, 'This is a barcode');

  expect(screen.getByLabelText('Barcode ID')).toHaveDisplayValue('R999');
  expect(screen.getByLabelText('RFID tag ID')).toHaveDisplayValue('');
});

it('keeps what was typed while the user looks at the item that has the tag', async () => {
  store.createItem({ productCode: 'RG-7', barcodeId: 'B100' });
  const { user } = await openNewItemForm();
  await fillSilverChain(user);
  await pressButton(user, 'Save');

  await user.press(await screen.findByRole('link', { name: 'Tag already on item RG-7' }));
  await screen.findByRole('heading', { name: 'RG-7' });
  await pressButton(user, 'Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chain');
});

it('reuses the tag of a sold item', async () => {
  store.createItem({ productCode: 'RG-7', barcodeId: 'B100', quantity: 0, status: 'sold' });
  const { user } = await openNewItemForm();
  await fillSilverChain(user);
  await pressButton(user, 'Save');

  await pressButton(user, 'Reuse this tag');
  await pressButton(user, 'Save');

  await expectServerItem({ productCode: 'CH-1', barcodeId: 'B100' });
  await expectServerItem({ productCode: 'RG-7', barcodeId: expect.stringMatching(/^\d{8}$/) });
});

it('keeps the category and the metal, and no code or tag, for the next item', async () => {
  const { user } = await openNewItemForm();
  await fillSilverChain(user);
  await pressButton(user, 'Chain');

  await pressButton(user, 'Save and add another');

  await screen.findByText('CH-1 saved');
  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Chain');
  expect(screen.getByLabelText('Metal type')).toHaveAccessibilityValue({ text: 'Silver' });
  expect(screen.getByLabelText('Product code')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Barcode ID')).toHaveDisplayValue('');
});

it('duplicates an item without its codes, tags and certificate', async () => {
  store.createItem({ price: 950, rfidTagId: 'R1', certificateNo: 'GIA 1' });
  const { user } = await openFormOfItem('Duplicate');

  await fillFields({ 'Product code': 'RG-2', 'Product no.': '2', 'Barcode ID': 'B2' });
  await pressButton(user, 'Save');

  await expectServerItem({ productCode: 'RG-2', price: 950, rfidTagId: null, certificateNo: '' });
});

it('keeps a change that another phone makes while the form is open', async () => {
  const item = store.createItem();
  const { user } = await openFormOfItem();
  await fillFields({ 'Gross weight': '13,75' });
  store.staff.items.updateItem(item.id, { name: 'Crest ring' });
  await screen.findAllByText('Crest ring', { includeHiddenElements: true });

  await pressButton(user, 'Save');

  await expectServerItem({ name: 'Crest ring', grossWeightG: 13.75 });
});

it('clears the karat when the metal is no longer gold', async () => {
  store.createItem({ metalType: 'Gold', karat: 18 });
  const { user } = await openFormOfItem();

  await pickOption(user, 'Metal type', 'Platinum');
  await pressButton(user, 'Save');

  await expectServerItem({ metalType: 'Platinum', karat: null });
});

it('still offers a value of the item that its pick list lacks', async () => {
  store.createItem({ colour: 'Green' });
  const { user } = await openFormOfItem();

  await pickOption(user, 'Colour', 'Rose');
  await pickOption(user, 'Colour', 'Green');

  expect(screen.getByLabelText('Colour')).toHaveAccessibilityValue({ text: 'Green' });
});

it('asks before it discards changes', async () => {
  const { user } = await openNewItemForm();
  await fillFields({ Name: 'Chain' });

  await pressButton(user, 'Cancel');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('saves without a photo when access is denied', async () => {
  const { user, device } = await openNewItemForm();
  device.pickedPhoto = { status: 'denied' };
  await fillSilverChain(user);

  await pressButton(user, 'Add photo');
  await pressButton(user, 'Choose from gallery');
  await screen.findByText('Photo access is off');
  await pressButton(user, 'Save');

  await expectServerItem({ productCode: 'CH-1', photoUrl: null });
});

it('sends a corrected item and then its other refused changes', async () => {
  const { user, device } = await openNewItemForm();
  await act(async () => device.setConnected(false));
  store.createItem({ barcodeId: 'B100' });
  await fillSilverChain(user);
  for (const name of ['Save', 'Adjust quantity', 'Increase quantity', 'Found', 'Save']) {
    await pressButton(user, name);
  }
  await act(async () => device.setConnected(true));

  await pressButton(user, 'Fix item');
  await screen.findByText(/also sends 1 other refused change/);
  await fillFields({ 'Barcode ID': 'B200' });
  await pressButton(user, 'Save');

  await expectServerItem({ productCode: 'CH-1', barcodeId: 'B200', quantity: 2 });
});
