import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/feedback/Badge';
import { Row } from '@/components/ui/layout/Flex';
import type { ColorName } from '@/theme/tokens';

interface BadgeRowProps {
  /** Allergy and diet conflicts, which come first. */
  conflicts?: readonly string[];
  notes?: readonly string[];
  noteColor?: ColorName;
}

export function BadgeRow({ conflicts = [], notes = [], noteColor }: BadgeRowProps): ReactElement | null {
  if (conflicts.length + notes.length === 0) return null;
  return (
    <Row wrap gap={6} style={styles.row}>
      {[...conflicts, ...notes].map((label) => (
        <Badge key={label} label={label} color={conflicts.includes(label) ? 'danger' : noteColor} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 4 } });
