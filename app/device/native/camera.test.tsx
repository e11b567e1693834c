import { AppState } from 'react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, render } from '@testing-library/react-native';

import { createCamera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function setPermissionStatus(cameraPermissionStatus: string) {
  Object.assign(VisionCamera, { cameraPermissionStatus });
}

function renderCamera({ isActive = true, appState = 'active', hasDevice = true, hasTorch = true }) {
  const { BarcodeCamera } = createCamera();
  Object.assign(AppState, { currentState: appState });
  (useCameraDevice as jest.Mock).mockReturnValue(hasDevice ? { hasTorch } : undefined);
  render(<BarcodeCamera isActive={isActive} isTorchOn onFrame={jest.fn()} />);
}

function getCameraProps() {
  return (Camera as unknown as jest.Mock).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps status %s to %s', (status, expected) => {
    setPermissionStatus(status);

    expect(createCamera().getPermission()).toBe(expected);
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('maps request result %s to %s', async (isGranted, expected) => {
    jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(isGranted);

    expect(await createCamera().requestPermission()).toBe(expected);
  });

  it.each([
    ['not-determined', 'denied'],
    ['authorized', 'granted'],
  ])('maps status %s to %s after a denied request', async (status, expected) => {
    const camera = createCamera();
    jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);

    await camera.requestPermission();
    setPermissionStatus(status);

    expect(camera.getPermission()).toBe(expected);
  });
});

describe('BarcodeCamera', () => {
  it.each([{ hasDevice: false }, { isActive: false }])('mounts no session with %j', options => {
    renderCamera(options);

    expect(Camera).not.toHaveBeenCalled();
  });

  it.each([
    ['active', true],
    ['background', false],
  ])('in app state %s sets isActive to %s', (appState, expected) => {
    renderCamera({ appState });

    expect(getCameraProps().isActive).toBe(expected);
  });

  it.each([true, false])('with isActive %s keeps the screen on only if active', isActive => {
    renderCamera({ isActive });

    expect(jest.mocked(useKeepAwake).mock.calls.length > 0).toBe(isActive);
  });

  it('sets no torch mode before the session starts', () => {
    renderCamera({});

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  it.each([
    [true, 'on'],
    [false, undefined],
  ])('with hasTorch %s sets torch mode %s once the session starts', (hasTorch, expected) => {
    renderCamera({ hasTorch });

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe(expected);
  });
});
