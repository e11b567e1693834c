import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';

import type { Camera, PhotoPickerResult } from '../types';
import { movePickedFile } from './files';

const MAX_PHOTO_SIDE_PX = 1600;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  // A quality below 1 re-encodes HEIC, which the server cannot read, as JPEG.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export async function pickPhoto(
  source: 'camera' | 'gallery',
  camera: Pick<Camera, 'requestPermission'>,
): Promise<PhotoPickerResult> {
  // The library does not request this permission. The system's gallery picker needs none.
  if (source === 'camera' && (await camera.requestPermission()) !== 'granted') {
    return { status: 'denied' };
  }

  const { assets, didCancel, errorCode, errorMessage } =
    source === 'camera'
      ? await launchCamera({ ...PHOTO_OPTIONS, presentationStyle: 'overFullScreen' })
      : await launchImageLibrary(PHOTO_OPTIONS);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`Photo source "${source}" failed: ${errorMessage ?? errorCode ?? 'no asset'}`);
  }
  return { status: 'picked', uri: await movePickedFile(uri) };
}
