import { formatClock } from '@core/training/formatTraining';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { useCurrentSecond } from '@/hooks/training/useCurrentSecond';
import { useRestTimer } from '@/hooks/training/useRestTimer';
import { useVibrationAt } from '@/hooks/training/useVibrationAt';

interface SetStopwatchProps {
  targetSeconds: number;
  /** Called each second, so that a set logged while the stopwatch runs has the measured time. */
  onTick: (elapsedSeconds: number) => void;
}

/** Times a hold, and vibrates when it reaches `targetSeconds`. */
export function SetStopwatch({ targetSeconds, onTick }: SetStopwatchProps): ReactElement {
  const [startMs, setStartMs] = useState<number | null>(null);
  const { clearRest } = useRestTimer();
  const nowMs = useCurrentSecond();
  useVibrationAt(startMs === null ? null : startMs + targetSeconds * 1000);
  const elapsedSeconds = Math.max(0, Math.ceil((nowMs - (startMs ?? nowMs)) / 1000));

  const reportTick = useEffectEvent(onTick);
  useEffect(() => {
    if (elapsedSeconds > 0) reportTick(elapsedSeconds);
  }, [elapsedSeconds]);

  function startStopwatch(): void {
    clearRest();
    setStartMs(Date.now());
  }

  return startMs === null ? (
    <Button label="Start timer" icon={Timer} variant="secondary" isCompact onPress={startStopwatch} />
  ) : (
    <Button
      label={`Stop · ${formatClock(elapsedSeconds)}`}
      accessibilityLabel="Stop timer"
      icon={Square}
      isCompact
      onPress={() => setStartMs(null)}
    />
  );
}
