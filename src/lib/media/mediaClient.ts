import type { Adapters } from '@/lib/adapters/adapters';
import type { LocalFile, UploadRequest } from '@/lib/adapters/fileStore';
import type { ApiSchemas } from '@/lib/api/apiTypes';
import type { HttpHeaders } from '@/lib/api/http';
import type { Session } from '@/lib/auth/session';

export interface MediaClient {
  /** Resolves with the media id, or rejects with an `ApiError`. */
  uploadMedia: (file: LocalFile, onProgress?: UploadRequest['onProgress']) => Promise<string>;
  /** Resolves with the transcript, or rejects with an `ApiError`. */
  transcribeClip: (file: LocalFile) => Promise<string>;
  downloadImage: (mediaId: string) => Promise<LocalFile>;
}

export function createMediaClient(
  { apiUrl, fileStore, transport }: Pick<Adapters, 'apiUrl' | 'fileStore' | 'transport'>,
  { sendAuthorized }: Pick<Session, 'sendAuthorized'>,
): MediaClient {
  async function postFile<Body>(
    path: string,
    file: LocalFile,
    onProgress?: UploadRequest['onProgress'],
  ): Promise<Body> {
    const { body } = await sendAuthorized((headers) =>
      fileStore.uploadFile(file, { url: apiUrl + path, headers, onProgress }),
    );
    return JSON.parse(body);
  }

  return {
    uploadMedia: async (file, onProgress) => (await postFile<ApiSchemas['Media']>('/media', file, onProgress)).id,
    transcribeClip: async (file) => (await postFile<ApiSchemas['Transcript']>('/coach/transcribe', file)).text.trim(),
    async downloadImage(mediaId) {
      const url = `${apiUrl}/media/${mediaId}`;
      let acceptedHeaders: HttpHeaders = {};
      // A failed download reports no status, so a HEAD request refreshes an expired token first.
      await sendAuthorized((headers) => {
        acceptedHeaders = headers;
        return transport({ url, method: 'HEAD', headers, body: undefined });
      });
      return fileStore.downloadFile({
        url,
        headers: acceptedHeaders,
        fileName: `${mediaId}.jpg`,
        mediaType: 'image/jpeg',
      });
    },
  };
}
