import type { CoachContext } from '@core/coach/coachContext';
import { getLocalDate, type LocalDate } from '@core/dates/localDate';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { readData } from '@/lib/api/apiClient';
import { storeCoachRecords } from '@/lib/coach/storeCoachRecords';
import { getDeviceLocale } from '@/lib/locale';

import { type PhotoDraft, usePhotoDraft } from '../capture/usePhotoDraft';
import { useVoiceInput, type VoiceInput } from '../capture/useVoiceInput';
import { useAsyncAction } from '../useAsyncAction';
import { useDraft } from '../useDraft';
import { useMember } from '../useMember';

/** A message that has no reply yet. Sending the same content again reuses its id, so the server stores it once. */
interface SendAttempt {
  id: string;
  text: string;
  photoIds: string[];
  localDate: LocalDate;
}

export interface MessageComposer {
  text: string;
  setText: (text: string) => void;
  attachments: PhotoDraft;
  voice: VoiceInput;
  /** The message in flight, or null. */
  outgoingMessage: SendAttempt | null;
  error: unknown;
  /** Sends `text` with the attached photos. After a failure both are back in the composer. */
  sendMessage: (text: string) => Promise<void>;
}

function appendText(text: string, addition: string): string {
  return `${text} ${addition}`.trim();
}

export function useMessageComposer(context: CoachContext | undefined): MessageComposer {
  const { session, syncEngine, recordStore } = useMember();
  const draftName = `coach/${context?.screen ?? 'chat'}`;
  const [draftText, setDraftText] = useDraft<string>(`${draftName}/text`);
  const [lastAttempt, setLastAttempt] = useDraft<SendAttempt>(`${draftName}/attempt`);
  const attachments = usePhotoDraft(`${draftName}/photos`);
  // The stored draft keeps the message in flight, so text typed meanwhile is held here.
  const [nextText, setNextText] = useState('');
  const nextTextRef = useRef('');

  function changeNextText(text: string): void {
    nextTextRef.current = text;
    setNextText(text);
  }

  async function deliverMessage({ id, text, localDate }: SendAttempt): Promise<void> {
    const mediaIds = await attachments.uploadPhotos();
    // The coach reads the server's data, which must include what was just logged.
    await syncEngine.syncNow();
    const body = { id, text, mediaIds, localDate, locale: getDeviceLocale(), context };
    const { memberMessage, message, proposals } = await readData(session.api.POST('/coach/chat', { body }));
    await storeCoachRecords(recordStore, [memberMessage, message], proposals);
  }

  const send = useAsyncAction(async (untrimmedText: string) => {
    const text = untrimmedText.trim();
    const photoIds = attachments.photos.map(({ id }) => id);
    if (text === '' && photoIds.length === 0) return;
    const isRetry = lastAttempt?.text === text && lastAttempt.photoIds.join() === photoIds.join();
    const attempt = isRetry ? lastAttempt : { id: randomUUID(), text, photoIds, localDate: getLocalDate(new Date()) };
    setLastAttempt(attempt);
    setDraftText(text);
    changeNextText('');
    try {
      await deliverMessage(attempt);
    } catch (error) {
      setDraftText(appendText(text, nextTextRef.current));
      throw error;
    }
    setDraftText(nextTextRef.current || null);
    setLastAttempt(null);
    attachments.discardPhotos();
  });

  const text = send.isPending ? nextText : (draftText ?? '');

  function setText(newText: string): void {
    if (send.isPending) return changeNextText(newText);
    setDraftText(newText || null);
    send.clearError();
    if (newText === '') setLastAttempt(null);
  }

  const voice = useVoiceInput({
    draftName: `${draftName}/voice`,
    onTranscript: (transcript) => setText(appendText(text, transcript)),
  });
  return {
    text,
    setText,
    attachments,
    voice,
    outgoingMessage: send.isPending ? lastAttempt : null,
    error: send.error,
    sendMessage: send.run,
  };
}
