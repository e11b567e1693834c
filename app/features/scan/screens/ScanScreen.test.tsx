import { AppState, BackHandler, View } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '@dev/testing/renderApp';
import { enterReaderInput, showBarcode } from '@dev/testing/scanning';
import { createTestStore } from '@dev/testing/TestStore';

async function openScanTab(prepareDevice?) {
  const store = await createTestStore();
  const ring = store.createItem({ productCode: 'RG-1', name: 'Signet ring', barcodeId: 'B100' });
  store.createItem({ productCode: 'CH-1', name: 'Curb chain', barcodeId: 'B200' });
  const device = await store.createDevice('staff');
  prepareDevice?.(device);
  return { store, ring, ...(await renderApp(store, { device, initialTab: 'Scan' })) };
}

function changeAppState(appState) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('finding', () => {
  it('opens the item of a barcode, and stops the camera and the reader', async () => {
    const { device } = await openScanTab();

    await showBarcode(device, 'b100');

    expect(await screen.findByRole('heading', { name: 'RG-1' })).toBeOnTheScreen();
    expect(device.activeCameras.size).toBe(0);
    expect(screen.queryByLabelText('Reader input', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the item of a tag that is typed and ended with Enter', async () => {
    const { user } = await openScanTab();
    await pressButton(user, 'Type a tag');
    const field = await screen.findByLabelText('Barcode or RFID tag');

    await user.type(field, 'b100', { submitEditing: true });

    expect(await screen.findByRole('heading', { name: 'RG-1' })).toBeOnTheScreen();
  });

  it('opens only the first match of a burst', async () => {
    const { device } = await openScanTab();

    await enterReaderInput('B200', 'B100');

    expect(await screen.findByRole('heading', { name: 'CH-1' })).toBeOnTheScreen();
    expect(device.hapticEvents).toEqual(['success']);
  });

  it.each([
    ['RFID tag ID', () => enterReaderInput('r999')],
    ['Barcode ID', device => showBarcode(device, 'r999')],
  ])('prefills %s with an unregistered tag', async (label, scanTag) => {
    const { user, device } = await openScanTab();

    await scanTag(device);
    await pressButton(user, 'Add item with this tag');

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('R999');
  });

  it('closes the form’s camera, and not the form, on Android’s back button', async () => {
    const { user } = await openScanTab();
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await enterReaderInput('R999');
    await pressButton(user, 'Add item with this tag');
    await pressButton(user, 'Scan barcode');

    const isHandled = await act(async () => addBackListener.mock.lastCall[1]());

    expect(isHandled).toBe(true);
    expect(screen.queryByRole('heading', { name: 'Scan barcode' })).toBeNull();
  });

  it('refuses a code of more than 128 characters', async () => {
    const { device } = await openScanTab();

    await showBarcode(device, 'X'.repeat(129));

    expect(screen.getByText('This code is too long to be a tag.')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  const denyCamera = device => void (device.cameraPermission = 'denied');

  it('stops while the app is in the background', async () => {
    const { device } = await openScanTab();

    await changeAppState('background');

    expect(device.activeCameras.size).toBe(0);
  });

  it('is mounted only on the focused screen', async () => {
    const { user } = await openScanTab(device => {
      device.camera.BarcodeCamera = () => <View testID="camera" />;
    });

    await pressButton(user, 'Move by scanning');
    await user.press(await screen.findByRole('radio', { name: 'Showcase A' }));

    expect(screen.getAllByTestId('camera', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('turns the torch on', async () => {
    const { user, device } = await openScanTab();

    await pressButton(user, 'Turn torch on');

    expect([...device.activeCameras]).toMatchObject([{ isTorchOn: true }]);
  });

  it('asks for permission once', async () => {
    const { user, device } = await openScanTab(newDevice => {
      newDevice.cameraPermission = 'undetermined';
      newDevice.camera.requestPermission = jest.fn(
        async () => (newDevice.cameraPermission = 'denied'),
      );
    });

    await pressButton(user, 'Stock');
    await pressButton(user, 'Scan');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(device.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('starts on foreground once the permission is granted', async () => {
    const { device } = await openScanTab(denyCamera);

    device.cameraPermission = 'granted';
    await changeAppState('active');

    expect(device.activeCameras.size).toBe(1);
  });

  it('leaves the reader working when it is denied', async () => {
    await openScanTab(denyCamera);

    await enterReaderInput('B100');

    expect(await screen.findByRole('heading', { name: 'RG-1' })).toBeOnTheScreen();
  });
});

describe('attaching a tag', () => {
  async function openAttachScreen() {
    const context = await openScanTab();
    await enterReaderInput('R999');
    await pressButton(context.user, 'Attach to existing item');
    return context;
  }

  it('fills an empty field of the chosen item', async () => {
    const { user, store, ring } = await openAttachScreen();

    await pressButton(user, /Signet ring/);

    await waitFor(() => expect(store.owner.items.getItem(ring.id).rfidTagId).toBe('R999'));
  });

  it('replaces a tag after confirmation', async () => {
    const { user, store, ring } = await openAttachScreen();

    await user.press(screen.getByRole('tab', { name: 'As barcode' }));
    await pressButton(user, /Signet ring/);
    await pressButton(user, 'Replace tag');

    await waitFor(() => expect(store.owner.items.getItem(ring.id).barcodeId).toBe('R999'));
  });

  it('refuses a tag that another phone has registered meanwhile', async () => {
    const { user, store } = await openAttachScreen();
    store.createItem({ productCode: 'BG-1', name: 'Cuff bangle', rfidTagId: 'R999' });
    await screen.findByText('Cuff bangle');

    await pressButton(user, /Signet ring/);

    expect(await screen.findByText('Tag already on item BG-1')).toBeOnTheScreen();
  });
});

describe('moving by scanning', () => {
  async function startMove() {
    const context = await openScanTab();
    const safe = context.store.owner.locations.createLocation({ name: 'Safe' });
    await pressButton(context.user, 'Move by scanning');
    await context.user.press(await screen.findByRole('radio', { name: 'Safe' }));
    return { ...context, safe };
  }

  it('moves the reviewed items', async () => {
    const { user, store, safe } = await startMove();
    await enterReaderInput('B100', 'B200', 'B100', 'X999');

    await pressButton(user, 'Remove Curb chain');
    await pressButton(user, 'Move 1 item');

    const listMovedItems = () =>
      store.owner.items.listItems().filter(item => item.locationId === safe.id);
    await waitFor(() => expect(listMovedItems()).toMatchObject([{ productCode: 'RG-1' }]));
  });

  it('asks before discarding scans', async () => {
    const { user } = await startMove();
    await enterReaderInput('B100');

    await pressButton(user, 'Cancel');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the scans when another phone deletes the destination', async () => {
    const { user, store, safe } = await startMove();
    await enterReaderInput('B100', 'B200');

    store.owner.locations.deleteLocation(safe.id);
    store.owner.locations.createLocation({ name: 'Window' });
    await user.press(await screen.findByRole('radio', { name: 'Window' }));

    expect(screen.getByRole('button', { name: 'Move 2 items' })).toBeEnabled();
  });
});
