import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMember } from '@/hooks/useMember';
import { type ImportFile, pickImportFile } from '@/lib/imports/pickImportFile';
import { type FileContent, type FileNotation, readImportFile } from '@/lib/imports/readImportFile';
import { showToast } from '@/lib/toasts';

export interface ImportFileState {
  file: ImportFile | null;
  /** Null until `file` has been read. */
  content: FileContent | null;
  isReading: boolean;
  uploadFraction: number;
  error: unknown;
  chooseFile: () => Promise<void>;
  /** Reads the same file again, adding `answer` to the earlier answers. */
  rereadFile: (answer?: FileNotation) => Promise<void>;
}

export function useImportFile(): ImportFileState {
  const adapters = useAdapters();
  const member = useMember();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [notation, setNotation] = useState<FileNotation>({});
  const [content, setContent] = useState<FileContent | null>(null);
  const [uploadFraction, setUploadFraction] = useState(0);

  useEffect(() => {
    if (file) return () => void adapters.fileStore.deleteFile(file);
  }, [adapters.fileStore, file]);

  const readAction = useAsyncAction(async (nextFile: ImportFile, nextNotation: FileNotation) => {
    setFile(nextFile);
    setNotation(nextNotation);
    setContent(null);
    setUploadFraction(0);
    setContent(
      await readImportFile(adapters, member, { file: nextFile, notation: nextNotation, onProgress: setUploadFraction }),
    );
  });

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await pickImportFile();
      if (pickedFile) await readAction.run(pickedFile, {});
    } catch {
      showToast({ message: 'That file couldn’t be opened. Save it to your phone first, then try again.' });
    }
  }

  async function rereadFile(answer: FileNotation = {}): Promise<void> {
    if (file) await readAction.run(file, { ...notation, ...answer });
  }

  return {
    file,
    content,
    isReading: readAction.isPending,
    uploadFraction,
    error: readAction.error,
    chooseFile,
    rereadFile,
  };
}
