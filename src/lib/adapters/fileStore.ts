import type { HttpHeaders, HttpResult } from '@/lib/api/http';

export interface LocalFile {
  uri: string;
  mediaType: string;
}

export interface UploadRequest {
  url: string;
  headers: HttpHeaders;
  /** Multipart text fields that accompany the field `file`. */
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

export interface FileStore {
  /** Copies a temporary file to storage that survives a restart. */
  saveFile: (file: LocalFile) => Promise<LocalFile>;
  /** Does nothing if the file is already gone. */
  deleteFile: (file: LocalFile) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
  /** Rejects only when no response arrives. */
  uploadFile: (file: LocalFile, request: UploadRequest) => Promise<HttpResult>;
  /** Streams a response into a temporary file named `fileName`. Rejects unless the status is 2xx. */
  downloadFile: (request: {
    url: string;
    headers: HttpHeaders;
    fileName: string;
    mediaType: string;
  }) => Promise<LocalFile>;
  shareFile: (file: LocalFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
