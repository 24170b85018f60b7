import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useDraft } from '@/hooks/useDraft';
import { useMember } from '@/hooks/useMember';
import type { LocalFile } from '@/lib/adapters/fileStore';
import { requestCapturePermission } from '@/lib/media/capturePermissions';
import { convertToJpeg, pickLibraryImages, type SourceImage, takeSystemCameraImages } from '@/lib/media/photoSources';
import { showToast } from '@/lib/toasts';

import { useMediaUploader } from './useMediaUploader';

export interface DraftPhoto {
  id: string;
  file: LocalFile;
  /** Null until the upload has succeeded. */
  mediaId: string | null;
}

/** The functions that add photos never reject; they resolve with whether any was added. */
export interface PhotoDraft {
  photos: DraftPhoto[];
  isAdding: boolean;
  /** From 0 to 1 during `uploadPhotos`, and null otherwise. */
  uploadProgress: number | null;
  addImages: (getImages: () => Promise<SourceImage[]>) => Promise<boolean>;
  /** Opens the system camera. */
  takePhoto: () => Promise<boolean>;
  pickPhotos: (maxCount: number) => Promise<boolean>;
  removePhoto: (photo: DraftPhoto) => void;
  discardPhotos: () => void;
  /** Uploads the photos that have no media id, and resolves with the ids of all. */
  uploadPhotos: () => Promise<string[]>;
}

/** Keeps photos on the phone under `draftName`, across restarts, until they are discarded. */
export function usePhotoDraft(draftName: string): PhotoDraft {
  const { fileStore } = useAdapters();
  const { draftStore } = useMember();
  const { uploadMedia } = useMediaUploader();
  const [photos, setDraft] = useDraft<DraftPhoto[]>(draftName);
  const [isAdding, setIsAdding] = useState(false);
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  /** Reads the store, because `photos` is stale after an await. */
  const getPhotos = (): DraftPhoto[] => (draftStore.state.getState()[draftName] ?? []) as DraftPhoto[];
  const setPhotos = (nextPhotos: DraftPhoto[]): void => setDraft(nextPhotos.length > 0 ? nextPhotos : null);

  async function addImages(getImages: () => Promise<SourceImage[]>): Promise<boolean> {
    try {
      const images = await getImages();
      setIsAdding(true);
      for (const image of images) {
        const file = await fileStore.saveFile(await convertToJpeg(image));
        setPhotos([...getPhotos(), { id: randomUUID(), file, mediaId: null }]);
      }
      return images.length > 0;
    } catch {
      showToast({ message: 'That photo couldn’t be added. Try another one.' });
      return false;
    } finally {
      setIsAdding(false);
    }
  }

  async function takePhoto(): Promise<boolean> {
    if (await requestCapturePermission('camera')) return addImages(takeSystemCameraImages);
    showToast({ message: 'The camera is off for Quotient. You can type instead.' });
    return false;
  }

  function removePhoto(photo: DraftPhoto): void {
    setPhotos(getPhotos().filter(({ id }) => id !== photo.id));
    void fileStore.deleteFile(photo.file);
  }

  async function uploadPhotos(): Promise<string[]> {
    const queuedPhotos = getPhotos();
    const mediaIds: string[] = [];
    try {
      for (const [index, photo] of queuedPhotos.entries()) {
        const reportProgress = (fraction: number): void => setUploadProgress((index + fraction) / queuedPhotos.length);
        reportProgress(0);
        const mediaId = photo.mediaId ?? (await uploadMedia(photo.file, reportProgress));
        setPhotos(
          getPhotos().map((storedPhoto) => (storedPhoto.id === photo.id ? { ...photo, mediaId } : storedPhoto)),
        );
        mediaIds.push(mediaId);
      }
      return mediaIds;
    } finally {
      setUploadProgress(null);
    }
  }

  return {
    photos: photos ?? [],
    isAdding,
    uploadProgress,
    addImages,
    takePhoto,
    pickPhotos: (maxCount) => addImages(() => pickLibraryImages(maxCount)),
    removePhoto,
    discardPhotos: () => getPhotos().forEach(removePhoto),
    uploadPhotos,
  };
}
