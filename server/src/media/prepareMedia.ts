import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { Problem } from '../http/problem';
import { MEGABYTE } from '../http/requestBody';

export const MAX_IMAGE_BYTES = 15 * MEGABYTE;
export const MAX_AUDIO_BYTES = 10 * MEGABYTE;
const MAX_IMAGE_PIXELS = 50_000_000;
const STORED_IMAGE_EDGE_PIXELS = 2048;

const IMAGE_EXTENSIONS = new Set(['jpg', 'png', 'webp']);
/** Recorders write audio into the generic MP4 and WebM containers, which content detection reports as video. */
const AUDIO_MEDIA_TYPES = new Map([
  ['m4a', 'audio/mp4'],
  ['mp4', 'audio/mp4'],
  ['webm', 'audio/webm'],
  ['wav', 'audio/wav'],
  ['mp3', 'audio/mpeg'],
  ['ogg', 'audio/ogg'],
  ['opus', 'audio/ogg'],
]);

export interface MediaFile {
  content: Buffer;
  mediaType: string;
  extension: string;
}

function rejectUnreadableImage(): never {
  throw new Problem(422, 'unreadable_image', 'The image could not be decoded');
}

/** Applies the EXIF orientation, then drops all metadata, including the location. */
async function encodeJpeg(upload: Buffer): Promise<Buffer> {
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectUnreadableImage);
  if (width * height > MAX_IMAGE_PIXELS) throw new Problem(413, 'image_too_large', 'The image exceeds 50 megapixels');
  return image
    .autoOrient()
    .resize(STORED_IMAGE_EDGE_PIXELS, STORED_IMAGE_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(rejectUnreadableImage);
}

/** Identifies `upload` by its content and returns the file to store. */
export async function prepareMedia(upload: Buffer): Promise<MediaFile> {
  const extension = (await fileTypeFromBuffer(upload))?.ext ?? '';
  if (IMAGE_EXTENSIONS.has(extension))
    return { content: await encodeJpeg(upload), mediaType: 'image/jpeg', extension: 'jpg' };

  const mediaType = AUDIO_MEDIA_TYPES.get(extension);
  if (!mediaType) {
    throw new Problem(
      415,
      'unsupported_media',
      'The file must be a JPEG, PNG or WebP image, or an M4A, WebM, WAV, MP3 or Ogg clip',
    );
  }
  if (upload.length > MAX_AUDIO_BYTES) throw new Problem(413, 'file_too_large', 'The audio clip exceeds 10 MB');
  return { content: upload, mediaType, extension };
}
