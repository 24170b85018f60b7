import { formatTimeOfDay } from '@core/dates/formatDate';
import { describeRepeat } from '@core/doses/describeDoses';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import type { DoseLogger } from '@/hooks/intakes/useDoseLogger';
import { useToday } from '@/hooks/useNow';

/** Asks the question that `logger` is waiting on. Both questions use one sheet, since one can follow the other. */
export function DosePromptSheet({ logger }: { logger: DoseLogger }): ReactElement | null {
  const today = useToday();
  const { prompt, checkAndLogDose, logDose, dismissPrompt } = logger;
  if (!prompt) return null;
  const { summary, target } = prompt;

  if (prompt.type === 'repeat') {
    const footer = (
      <>
        <Button label="Log it anyway" variant="secondary" onPress={() => logDose(summary, target)} />
        <Button label="Cancel" onPress={dismissPrompt} />
      </>
    );
    return (
      <Sheet visible title="Already logged" onClose={dismissPrompt} footer={footer}>
        <Text color="textSecondary">{describeRepeat(summary.intake, prompt.repeatedLog, today)}</Text>
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button label="Yesterday’s dose" onPress={() => checkAndLogDose(summary, prompt.lastNightSlot)} />
      <Button label="Today’s dose" variant="secondary" onPress={() => checkAndLogDose(summary, target)} />
    </>
  );
  return (
    <Sheet visible title="Which day is this for?" onClose={dismissPrompt} footer={footer}>
      <Text color="textSecondary">
        It’s past midnight, and yesterday’s {formatTimeOfDay(prompt.lastNightSlot.time)} dose of {summary.intake.name}{' '}
        isn’t logged.
      </Text>
    </Sheet>
  );
}
