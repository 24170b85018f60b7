import type { IntakeSummary } from '@core/doses/intakeSummary';
import type { DoseSlot } from '@core/doses/slots';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Row } from '@/components/ui/layout/Flex';
import type { DoseLogger } from '@/hooks/intakes/useDoseLogger';
import { useToday } from '@/hooks/useNow';
import { openNewDose } from '@/lib/intakes/intakeNavigation';

import { TookItButton } from '../TookItButton';

interface DoseButtonsProps {
  logger: DoseLogger;
  summary: IntakeSummary;
  slot: DoseSlot | null;
}

/** Takes, backdates or skips the dose of `slot`. Only a dose that is due can be skipped. */
export function DoseButtons({ logger, summary, slot }: DoseButtonsProps): ReactElement {
  const today = useToday();
  const { id, name } = summary.intake;
  const dueSlot = slot && slot.date <= today ? slot : undefined;
  return (
    <Row wrap gap={4}>
      <View style={styles.primaryButton}>
        <TookItButton logger={logger} summary={summary} slot={slot} />
      </View>
      <Button
        isCompact
        variant="secondary"
        label="Earlier"
        accessibilityLabel={`Took it earlier: ${name}`}
        onPress={() => openNewDose(id, 'earlier', dueSlot)}
      />
      {dueSlot && (
        <Button
          isCompact
          variant="secondary"
          label="Skip"
          accessibilityLabel={`Skip: ${name}`}
          onPress={() => logger.skipDose(summary, dueSlot)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ primaryButton: { flexGrow: 1 } });
