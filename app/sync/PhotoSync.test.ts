import { buildItem } from '@dev/testing/factories';
import {
  buildSale,
  failWithStatus,
  loseResponse,
  startPhone,
  waitUntil,
} from '@dev/testing/TestPhone';
import { createTestStore } from '@dev/testing/TestStore';

const PICKED_URI = 'file:///picked.jpg';

let store;
let item;
let phone;

beforeEach(async () => {
  store = await createTestStore();
  item = store.createItem({ barcodeId: 'B100' });
  phone = await startPhone(store);
});

const listFileSources = () => [...phone.device.files.contents.values()];
const waitForUploads = () =>
  waitUntil(() => phone.replica.photoQueue.every(photo => photo.rejectionMessage));

async function queueItemWithPhoto(barcodeId) {
  const newItem = buildItem({ locationId: store.locationId, barcodeId });
  await phone.queueOffline({ type: 'createItem', item: newItem });
  await phone.workspace.queuePhoto(newItem.id, PICKED_URI);
  return newItem;
}

it('uploads the photo of an item added offline, also after a restart', async () => {
  const newItem = await queueItemWithPhoto('B200');
  await phone.launchApp();

  await phone.syncOnline();
  await waitForUploads();

  expect(phone.getItem(newItem).photoUrl).toMatch('/photo?version=');
});

it('keeps the photo of a refused item for its fix', async () => {
  await queueItemWithPhoto('B100');

  await phone.syncOnline();
  await phone.workspace.photos.sendQueuedPhotos();

  expect(phone.replica.photoQueue).toMatchObject([{ rejectionMessage: null }]);
});

it('drops the photo of a deleted item', async () => {
  store.owner.items.deleteItem(item.id);
  await phone.syncOnline();
  await phone.workspace.photos.queuePhoto(item.id, PICKED_URI);

  await phone.workspace.photos.sendQueuedPhotos();

  expect([phone.replica.photoQueue, listFileSources()]).toEqual([[], []]);
});

it('shows an uploaded photo without downloading it', async () => {
  await phone.workspace.queuePhoto(item.id, PICKED_URI);
  await waitForUploads();

  await phone.workspace.photos.getPhotoUri(phone.getItem(item).photoUrl, 'full');

  expect(new Set(listFileSources())).toEqual(new Set([PICKED_URI]));
});

it('removes a photo', async () => {
  store.owner.items.changePhoto(item.id, true);

  await phone.workspace.queuePhoto(item.id, null);
  await waitForUploads();

  expect(store.owner.items.getItem(item.id).photoUrl).toBeNull();
});

it('syncs a sale while an upload is stalled', async () => {
  phone.injectFaults(/photo/, () => new Promise(() => undefined));
  await phone.workspace.queuePhoto(item.id, PICKED_URI);

  await phone.workspace.queueMutations([buildSale(item)]);
  await phone.syncOnline();

  expect(phone.replica).toMatchObject({ mutationQueue: [], photoQueue: [{ itemId: item.id }] });
});

it('stores a photo once when the response to its upload is lost', async () => {
  const { photos } = phone.workspace;
  phone.injectFaults(/photo/, loseResponse);
  await photos.queuePhoto(item.id, PICKED_URI);
  await photos.sendQueuedPhotos().catch(() => undefined);
  const { photoUrl } = store.owner.items.getItem(item.id);

  await phone.syncOnline();
  await waitForUploads();

  expect(phone.getItem(item).photoUrl).toBe(photoUrl);
});

it('keeps a refused photo with the reason', async () => {
  phone.injectFaults(/photo/, failWithStatus(413, { message: 'This photo is too large.' }));

  await phone.workspace.queuePhoto(item.id, PICKED_URI);
  await waitForUploads();

  expect(phone.replica.photoQueue[0].rejectionMessage).toBe('This photo is too large.');
});

it('refuses a photo whose file is gone', async () => {
  await phone.workspace.photos.queuePhoto(item.id, PICKED_URI);
  phone.device.files.contents.clear();

  await phone.workspace.photos.sendQueuedPhotos();

  expect(phone.replica.photoQueue[0].rejectionMessage).toBe(
    'The photo is no longer on this phone.',
  );
});

it.each([
  ['file:///second.jpg', true],
  ['file:///first.jpg', false],
])('keeps only %s when isWritable is %s for the second photo', async (expectedUri, isWritable) => {
  const { photos } = phone.workspace;
  await photos.queuePhoto(item.id, 'file:///first.jpg');
  phone.device.storage.isWritable = isWritable;

  await photos.queuePhoto(item.id, 'file:///second.jpg').catch(() => undefined);

  expect([...phone.device.files.contents]).toEqual([
    [phone.replica.photoQueue[0].path, expectedUri],
  ]);
});

it('never sends a removal that cannot be stored', async () => {
  const { photos } = phone.workspace;
  store.owner.items.changePhoto(item.id, true);
  phone.device.storage.isWritable = false;

  await Promise.allSettled([photos.queuePhoto(item.id, null), photos.sendQueuedPhotos()]);

  expect(store.owner.items.getItem(item.id).photoUrl).not.toBeNull();
});

it('does not send a removal that leaves the queue during an earlier upload', async () => {
  const { photos } = phone.workspace;
  const otherItem = store.createItem();
  store.owner.items.changePhoto(item.id, true);
  await phone.syncOnline();
  await photos.queuePhoto(otherItem.id, PICKED_URI);
  await photos.queuePhoto(item.id, null);

  await Promise.all([
    photos.sendQueuedPhotos(),
    photos.removeQueuedPhoto(phone.replica.photoQueue[1]),
  ]);

  expect(store.owner.items.getItem(item.id).photoUrl).not.toBeNull();
});

it('downloads a photo once', async () => {
  const downloadFile = jest.spyOn(phone.device.files, 'downloadFile');
  const getUri = () => phone.workspace.photos.getPhotoUri('/photo?version=1', 'full');

  await Promise.all([getUri(), getUri()]);
  await getUri();

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('erases a download that finishes after sign-out', async () => {
  const { files } = phone.device;
  files.downloadFile = (_request, path) =>
    phone.session.signOut().then(() => files.writeBase64('photo', path));

  await phone.workspace.photos.getPhotoUri('/photo?version=1', 'full');

  expect(listFileSources()).toEqual([]);
});
