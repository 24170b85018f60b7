import type { FileStore } from '@/lib/adapters/fileStore';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function convertToDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function startDownload(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

const fileNamesByUri = new Map<string, string>();

/** A saved file is a data URL, which lives and is deleted with the draft that holds it. Sharing is a download. */
export const browserFileStore: FileStore = {
  saveFile: async ({ uri, mediaType }) => ({ uri: await convertToDataUrl(await readBlob(uri)), mediaType }),
  deleteFile: async ({ uri }) => URL.revokeObjectURL(uri),
  deleteAllFiles: async () => [...fileNamesByUri.keys()].forEach((uri) => URL.revokeObjectURL(uri)),
  async uploadFile({ uri }, { url, headers, fields = {}, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await readBlob(uri));
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`Upload to ${url} failed`));
      request.send(form);
    });
  },
  async downloadFile({ url, headers, fileName, mediaType }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}`);
    const uri = URL.createObjectURL(await response.blob());
    fileNamesByUri.set(uri, fileName);
    return { uri, mediaType };
  },
  shareFile: async ({ uri }) => startDownload(uri, fileNamesByUri.get(uri) ?? 'quotient'),
  shareText: async (text) => startDownload(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'quotient.txt'),
};
