import { getActiveSeconds, isPaused } from '@core/training/cardio/activePeriods';
import type { CardioSegment } from '@core/training/cardio/cardioSegments';
import { formatSeconds } from '@core/training/formatTraining';
import { useEffect, useRef } from 'react';
import { Vibration } from 'react-native';

import type { LocalNotification } from '@/lib/adapters/push';
import { getSessionRoute } from '@/lib/training/trainingRoutes';

import { useAdapters } from '../useAdapters';
import type { CardioRecording } from './useCardioRecording';

/** iOS keeps 64 pending notifications, which dose reminders share. */
const MAX_PENDING_PROMPTS = 22;

function describeNextSegment(segment: CardioSegment | undefined): Pick<LocalNotification, 'title' | 'body'> {
  if (!segment) return { title: 'That’s your time', body: 'Finish whenever you’re ready.' };
  return { title: `${segment.label} · ${formatSeconds(segment.endSeconds - segment.startSeconds)}`, body: segment.cue };
}

/** Announces the end of each segment: by vibration on screen, and by notification while the phone is locked. */
export function useIntervalPrompts(
  { sessionId, periods }: CardioRecording,
  segments: readonly CardioSegment[],
  currentIndex: number,
): void {
  const { push } = useAdapters();
  const announcedIndexRef = useRef(currentIndex);

  useEffect(() => {
    if (announcedIndexRef.current !== currentIndex) Vibration.vibrate();
    announcedIndexRef.current = currentIndex;
  }, [currentIndex]);

  useEffect(() => {
    const nowMs = Date.now();
    for (const [index, segment] of [...segments.entries()].slice(currentIndex, currentIndex + MAX_PENDING_PROMPTS)) {
      const id = `cardio-prompt-${index}`;
      const endMs = nowMs + (segment.endSeconds - getActiveSeconds(periods, nowMs)) * 1000;
      if (isPaused(periods)) void push.cancel(id);
      else if (endMs > nowMs) {
        void push.schedule({
          id,
          topic: 'restTimer',
          ...describeNextSegment(segments[index + 1]),
          route: getSessionRoute(sessionId),
          trigger: { type: 'date', at: new Date(endMs).toISOString() },
        });
      }
    }
  }, [push, sessionId, periods, segments, currentIndex]);
}
