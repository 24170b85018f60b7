import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';

import { HealthSourcesRow } from '@/components/body/health/HealthSourcesRow';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

export function PreferenceSections(): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <>
      <Section title="You">
        <ListCard>
          <ListRow icon={UserRound} iconColor="body" title="Profile" onPress={() => router.push('/settings/profile')} />
          <ListRow
            icon={Target}
            iconColor="nutrition"
            title="Goal and targets"
            onPress={() => router.push('/settings/targets')}
          />
          <ListRow
            icon={Utensils}
            iconColor="nutrition"
            title="Diet and allergies"
            onPress={() => router.push('/settings/diet')}
          />
          <ListRow
            icon={Dumbbell}
            iconColor="training"
            title="Equipment and plates"
            onPress={() => router.push('/settings/equipment')}
          />
        </ListCard>
      </Section>
      <Section title="App">
        <ListCard>
          <ListRow icon={SunMoon} title="Units and appearance" onPress={() => router.push('/settings/display')} />
          <ListRow
            icon={Bell}
            iconColor="intake"
            title="Reminders"
            onPress={() => router.push('/settings/reminders')}
          />
          <HealthSourcesRow />
          <SwitchRow
            title="Share cycle data with the coach"
            subtitle="While this is off, the AI model never sees it."
            value={profile.sharesCycleDataWithCoach}
            onChange={(sharesCycleDataWithCoach) => updateProfile({ sharesCycleDataWithCoach })}
          />
        </ListCard>
      </Section>
    </>
  );
}
