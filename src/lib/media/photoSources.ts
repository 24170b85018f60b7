import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from '@/lib/adapters/fileStore';

/** The server stores no more than this. */
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** A temporary image from the camera or the photo library. */
export interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

/** Opens the system photo picker, which needs no permission. Cancelling gives an empty list. */
export async function pickLibraryImages(maxCount: number): Promise<SourceImage[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  // Older Android pickers ignore `selectionLimit`.
  return assets?.slice(0, maxCount) ?? [];
}

/** Opens the system camera, which needs the camera permission. Cancelling gives an empty list. */
export async function takeSystemCameraImages(): Promise<SourceImage[]> {
  return (await launchCameraAsync({ mediaTypes: 'images' })).assets ?? [];
}

/** Returns a temporary JPEG within `MAX_EDGE_PIXELS`. Re-encoding converts HEIC and drops the photo's location. */
export async function convertToJpeg({ uri, width, height }: SourceImage): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri: jpeg.uri, mediaType: 'image/jpeg' };
}
