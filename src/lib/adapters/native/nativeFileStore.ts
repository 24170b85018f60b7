import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileStore } from '../fileStore';

/** The cache directories in which Expo's modules leave the member's photos, clips and imported files. */
const MODULE_CACHE_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Audio', 'ExpoAudio'];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createNativeFileStore(): FileStore {
  const savedDirectory = new Directory(Paths.document, 'captures');
  const downloadDirectory = new Directory(Paths.cache, 'downloads');
  const moduleCacheDirectories = MODULE_CACHE_NAMES.map((name) => new Directory(Paths.cache, name));

  /** An iOS app update moves the document directory, which invalidates the `uri` that a draft has stored. */
  function locateFile(uri: string): File {
    const savedFile = new File(savedDirectory, Paths.basename(uri));
    return savedFile.exists ? savedFile : new File(uri);
  }

  return {
    async saveFile({ uri, mediaType }) {
      savedDirectory.create({ idempotent: true });
      const source = new File(uri);
      const destination = new File(savedDirectory, randomUUID() + source.extension);
      await source.copy(destination);
      return { uri: destination.uri, mediaType };
    },
    deleteFile: async ({ uri }) => deleteIfPresent(locateFile(uri)),
    deleteAllFiles: async () => [savedDirectory, downloadDirectory, ...moduleCacheDirectories].forEach(deleteIfPresent),
    uploadFile: ({ uri, mediaType }, { url, headers, fields, onProgress }) =>
      locateFile(uri).upload(url, {
        uploadType: UploadType.MULTIPART,
        // A background session waits for a connection indefinitely instead of failing.
        sessionType: 'foreground',
        fieldName: 'file',
        mimeType: mediaType,
        headers,
        parameters: fields,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      }),
    async downloadFile({ url, headers, fileName, mediaType }) {
      downloadDirectory.create({ idempotent: true });
      const file = await File.downloadFileAsync(url, new File(downloadDirectory, fileName), {
        headers,
        idempotent: true,
      });
      return { uri: file.uri, mediaType };
    },
    shareFile: ({ uri, mediaType }) => shareAsync(uri, { mimeType: mediaType }),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
