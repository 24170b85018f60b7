import { createNativeFileStore } from '@/lib/adapters/native/nativeFileStore';

const mockUris = new Set<string>();

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return mockUris.has(this.uri);
    }
    delete() {
      mockUris.delete(this.uri);
    }
    async upload() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return { status: 201, body: '' };
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    UploadType: { MULTIPART: 1 },
    Paths: {
      document: '/current/documents',
      cache: '/current/cache',
      basename: jest.requireActual('node:path').basename,
    },
  };
});

beforeEach(() => mockUris.clear());

test('a photo that was saved before an iOS app update is uploaded', async () => {
  mockUris.add('/current/documents/captures/meal.jpg');
  const photo = { uri: '/previous/documents/captures/meal.jpg', mediaType: 'image/jpeg' };
  expect(await createNativeFileStore().uploadFile(photo, { url: '/media', headers: {} })).toMatchObject({
    status: 201,
  });
});

test.each(['documents/captures', 'cache/downloads', 'cache/Camera', 'cache/DocumentPicker'])(
  'deleting all files removes %s',
  async (directory) => {
    mockUris.add(`/current/${directory}`);
    await createNativeFileStore().deleteAllFiles();
    expect([...mockUris]).toEqual([]);
  },
);
