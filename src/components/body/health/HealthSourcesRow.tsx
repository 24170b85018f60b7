import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/layout/ListRow';
import { useHealthConnection } from '@/hooks/body/useHealthConnection';
import { useAdapters } from '@/hooks/useAdapters';
import { useToday } from '@/hooks/useNow';

import { describeConnection } from './describeConnection';

export function HealthSourcesRow(): ReactElement {
  const { healthStore } = useAdapters();
  const { connection } = useHealthConnection();
  const today = useToday();
  return (
    <ListRow
      icon={HeartPulse}
      iconColor="body"
      title={healthStore.displayName}
      subtitle={connection ? describeConnection(connection, today) : 'Connect to bring in your readings'}
      onPress={() => router.push('/health-sources')}
    />
  );
}
