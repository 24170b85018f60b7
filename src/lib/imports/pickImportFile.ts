import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from '@/lib/adapters/fileStore';

export interface ImportFile extends LocalFile {
  name: string;
  /** Some file providers report no size. */
  byteCount: number | undefined;
}

/** Returns a copy of the chosen file in the cache directory, or null if the member cancels. */
export async function pickImportFile(): Promise<ImportFile | null> {
  // No type filter: Android's file providers give CSV files many different media types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, mediaType: 'text/csv', name: asset.name, byteCount: asset.size } : null;
}
