import type { Targets } from '@core/records/schemas/goal';
import { formatMetricValue } from '@core/recovery/metricDisplay';
import { type DayRecords, WATER_GOAL_ML } from '@core/score/computeQScore';
import { listScoreActions, type ScoreAction } from '@core/score/scoreActions';
import { formatNumber, formatSignedNumber } from '@core/units/formatNumber';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { useProfile } from '@/hooks/useProfile';

import { LOG_ACTION_LABELS, METRIC_KIND_ICONS } from '../metricAppearance';

function describeRemainingFood(remainingKcal: number, remainingProteinG: number): string {
  const amounts = [
    remainingKcal >= 1 && `${formatNumber(remainingKcal)} kcal`,
    remainingProteinG >= 1 && `${formatNumber(remainingProteinG)} g protein`,
  ];
  return `${amounts.filter(Boolean).join(' and ')} to go`;
}

function ActionRow({ action }: { action: ScoreAction }): ReactElement {
  const profile = useProfile();
  const value = formatSignedNumber(action.points);
  if (action.type === 'food') {
    const subtitle = describeRemainingFood(action.remainingKcal, action.remainingProteinG);
    return (
      <ListRow
        icon={Utensils}
        iconColor="nutrition"
        title="Reach your targets"
        subtitle={subtitle}
        value={value}
        onPress={() => router.push('/food/add')}
      />
    );
  }
  if (action.type === 'training') {
    return (
      <ListRow
        icon={Dumbbell}
        iconColor="training"
        title="Finish your workout"
        subtitle="A lighter version counts in full"
        value={value}
        onPress={() => router.dismissTo('/training?segment=today')}
      />
    );
  }
  const subtitles = {
    sleep: 'Any length counts',
    weight: 'One weigh-in a day',
    water: `Reach ${formatMetricValue('water_ml', WATER_GOAL_ML, profile)}`,
  };
  return (
    <ListRow
      icon={METRIC_KIND_ICONS[action.type]}
      iconColor="body"
      title={LOG_ACTION_LABELS[action.type]}
      subtitle={subtitles[action.type]}
      value={value}
      onPress={() => router.push(`/metrics/add?kind=${action.type}`)}
    />
  );
}

export function ScoreActions({ day, targets }: { day: DayRecords; targets: Targets }): ReactElement {
  const actions = listScoreActions(day, targets);
  return (
    <Section title="What would raise it">
      {actions.length === 0 ? (
        <Notice icon={Check} message="There’s nothing left to do for today’s score." />
      ) : (
        <ListCard>
          {actions.map((action) => (
            <ActionRow key={action.type} action={action} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
