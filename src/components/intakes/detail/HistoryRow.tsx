import { formatRelativeDate, formatTime, formatTimeOfDay } from '@core/dates/formatDate';
import { describeLogDetails } from '@core/doses/describeDoses';
import { isTaken } from '@core/doses/doseLogs';
import type { DoseLog } from '@core/records/schemas/intake';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SwipeableRow } from '@/components/ui/controls/SwipeableRow';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { openDoseLog } from '@/lib/intakes/intakeNavigation';

export function HistoryRow({ log }: { log: DoseLog }): ReactElement {
  const saveChanges = useSaveChanges();
  const dateText = formatRelativeDate(log.localDate, useToday());
  const slotText = log.slotTime ? formatTimeOfDay(log.slotTime) : undefined;
  return (
    <Card style={styles.card}>
      {/* The key resets the swipe position when the list recycles this row. */}
      <SwipeableRow
        key={log.id}
        itemName={`the dose of ${dateText}`}
        onDelete={() => saveChanges([{ entity: 'dose-logs', record: log, isDeleted: true }], 'Dose deleted.')}
      >
        <ListRow
          leading={
            isTaken(log) ? (
              <Icon icon={CircleCheck} color="success" />
            ) : (
              <Icon icon={CircleSlash} color="textTertiary" />
            )
          }
          title={dateText}
          subtitle={isTaken(log) ? describeLogDetails(log) : 'Skipped'}
          value={isTaken(log) ? formatTime(log.takenAt) : slotText}
          trailing={null}
          onPress={() => openDoseLog(log)}
        >
          {log.note ? (
            <Text variant="caption" color="textSecondary" numberOfLines={4}>
              “{log.note}”
            </Text>
          ) : null}
        </ListRow>
      </SwipeableRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 6, paddingVertical: 0 } });
