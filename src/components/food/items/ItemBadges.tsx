import { listDietConflicts } from '@core/nutrition/diary/dietConflicts';
import type { DraftItem } from '@core/records/schemas/food';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/feedback/Badge';
import { Row } from '@/components/ui/layout/Flex';
import { useProfile } from '@/hooks/useProfile';

/** Flags conflicts with the member's allergies and diet, and amounts that the member did not state. */
export function ItemBadges({ items }: { items: readonly DraftItem[] }): ReactElement | null {
  const profile = useProfile();
  const conflicts = [...new Set(items.flatMap((item) => listDietConflicts(item, profile)))];
  const isAmountGuessed = items.some((item) => item.isAmountGuessed);
  if (conflicts.length === 0 && !isAmountGuessed) return null;
  return (
    <Row gap={6} wrap style={styles.badges}>
      {conflicts.map((conflict) => (
        <Badge key={conflict} label={conflict} color="danger" />
      ))}
      {isAmountGuessed && <Badge label="I guessed this amount" color="warning" />}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: 2 } });
