import type { CardioActivity } from '@core/plan/goalOptions';
import type { Split } from '@core/records/schemas/workout';
import { sumValues } from '@core/math/statistics';
import type { RouteFields } from '@core/training/cardio/gpsTrack';
import { formatDistance, formatPace } from '@core/training/formatTraining';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';

import { RouteTrace } from './RouteTrace';

interface RouteDetailsProps {
  route: RouteFields;
  activity: CardioActivity | null;
}

function computeSpeed({ distanceMeters, durationSeconds }: Split): number {
  return distanceMeters / Math.max(1, durationSeconds);
}

/** The route trace and the splits; a faster split has a longer bar. */
export const RouteDetails = memo(function RouteDetails({
  route: { gpsTrack, splits },
  activity,
}: RouteDetailsProps): ReactElement {
  const { units } = useProfile();
  const topSpeed = Math.max(...splits.map(computeSpeed));
  return (
    <>
      {gpsTrack && <RouteTrace track={gpsTrack} />}
      {splits.length > 0 && (
        <Section title="Splits">
          <Card>
            {splits.map((split, index) => (
              <Row key={index} gap={10} accessible>
                <Text variant="label" color="textTertiary" style={styles.distance}>
                  {formatDistance(
                    sumValues(splits.slice(0, index + 1).map(({ distanceMeters }) => distanceMeters)),
                    units,
                  )}
                </Text>
                <Column fill>
                  <ProgressBar fraction={computeSpeed(split) / topSpeed} color="training" />
                </Column>
                <Text variant="numberSmall" align="right" style={styles.pace}>
                  {formatPace(split, activity, units)}
                </Text>
              </Row>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
});

const styles = StyleSheet.create({ distance: { minWidth: 60 }, pace: { minWidth: 76 } });
