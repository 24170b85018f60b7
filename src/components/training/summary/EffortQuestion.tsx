import { createSetChange, isWorkingSet, type LoggedSet } from '@core/training/workoutRecords';
import { formatCount } from '@core/units/formatNumber';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useSaveChanges } from '@/hooks/useSaveChanges';

import { EffortPicker } from '../sets/EffortPicker';

/** Asks for one rating to apply to every unrated working set, because progression holds without one. */
export function EffortQuestion({ sets }: { sets: readonly LoggedSet[] }): ReactElement | null {
  const saveChanges = useSaveChanges();
  const [isDismissed, setIsDismissed] = useState(false);
  const unratedSets = sets.filter((set) => isWorkingSet(set) && set.rpe === null);
  if (isDismissed || unratedSets.length === 0) return null;

  function rateSets(rpe: number | null): void {
    void saveChanges(
      unratedSets.map((set) => createSetChange({ ...set, rpe })),
      'Effort saved',
    );
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column fill gap={2}>
          <Text variant="titleSmall" role="heading">
            How hard was it?
          </Text>
          <Text variant="caption" color="textTertiary">
            One rating covers {formatCount(unratedSets.length, 'unrated set')}. Without it, your weights stay the same.
          </Text>
        </Column>
        <IconButton icon={X} variant="plain" label="Skip the rating" onPress={() => setIsDismissed(true)} />
      </Row>
      <EffortPicker rpe={null} onChange={rateSets} />
    </Card>
  );
}
