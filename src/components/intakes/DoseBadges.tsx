import type { StockLevel } from '@core/doses/stock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/feedback/Badge';
import { Row } from '@/components/ui/layout/Flex';

interface DoseBadgesProps {
  isOverdue?: boolean;
  stockLevel?: StockLevel;
}

export function DoseBadges({ isOverdue, stockLevel }: DoseBadgesProps): ReactElement | null {
  if (!isOverdue && stockLevel !== 'low' && stockLevel !== 'empty') return null;
  return (
    <Row wrap gap={4} style={styles.badges}>
      {isOverdue && <Badge label="Not logged" color="textSecondary" />}
      {stockLevel === 'low' && <Badge label="Running low" color="warning" />}
      {stockLevel === 'empty' && <Badge label="Refill needed" color="danger" />}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: 3 } });
