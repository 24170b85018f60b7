import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { DayMacrosCard } from '@/components/food/DayMacrosCard';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { useAdapters } from '@/hooks/useAdapters';
import { useToday } from '@/hooks/useNow';
import { useRecordsBetween } from '@/hooks/useRecords';

function SetupLinks(): ReactElement {
  const { healthStore } = useAdapters();
  return (
    <Section title="Or start anywhere">
      <ListCard>
        <ListRow
          icon={HeartPulse}
          iconColor="body"
          title={`Connect ${healthStore.displayName}`}
          subtitle="Sleep and heart rate for readiness"
          onPress={() => router.push('/health-sources')}
        />
        <ListRow
          icon={Pill}
          iconColor="intake"
          title="Add what you take"
          subtitle="Reminders and a count of doses left"
          onPress={() => router.push('/intakes/new')}
        />
        <ListRow
          icon={Upload}
          iconColor="training"
          title="Bring your history"
          subtitle="From Strong, Hevy or MyFitnessPal"
          onPress={() => router.push('/import')}
        />
      </ListCard>
    </Section>
  );
}

/** What Home shows below the goal card until the member has a goal. */
export function StartingPoints(): ReactElement {
  const today = useToday();
  const hasLoggedFood = useRecordsBetween('food-entries', today, today).length > 0;
  return (
    <>
      {hasLoggedFood && <DayMacrosCard date={today} opensFoodLog />}
      <SetupLinks />
    </>
  );
}
