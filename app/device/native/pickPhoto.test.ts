import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import { pickPhoto } from './pickPhoto';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async (path: string) => path === '/a.jpg',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const grantedCamera = { requestPermission: async () => 'granted' as const };
const deniedCamera = { requestPermission: async () => 'denied' as const };

beforeEach(() => jest.clearAllMocks());

it('moves a photo from the camera into the app cache', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });

  const result = await pickPhoto('camera', grantedCamera);

  expect(result).toEqual({ status: 'picked', uri: 'file:///caches/vitrine/picked/a.jpg' });
});

it('does not launch the camera without permission', async () => {
  const result = await pickPhoto('camera', deniedCamera);

  expect(result).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it.each<[ImagePickerResponse, string]>([
  [{ assets: [{ uri: 'file:///a.jpg' }] }, 'picked'],
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
])('maps gallery response %j to %s without camera permission', async (response, status) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await pickPhoto('gallery', deniedCamera)).toMatchObject({ status });
});

it.each<[ImagePickerResponse, string]>([
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Activity error'],
  [{ assets: [] }, 'no asset'],
])('rejects on response %j', async (response, expectedMessage) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  await expect(pickPhoto('camera', grantedCamera)).rejects.toThrow(expectedMessage);
});
