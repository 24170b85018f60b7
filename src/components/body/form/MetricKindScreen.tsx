import { METRIC_KIND_LABELS, METRIC_KINDS } from '@core/recovery/metricKinds';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';

import { METRIC_KIND_ICONS } from '../metricAppearance';

/** Sets the route's `kind` parameter. */
export function MetricKindScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader isModal title="Add a reading" />}>
      <ScreenScroll>
        <ListCard>
          {METRIC_KINDS.map((kind) => (
            <ListRow
              key={kind}
              icon={METRIC_KIND_ICONS[kind]}
              iconColor="body"
              title={METRIC_KIND_LABELS[kind]}
              onPress={() => router.setParams({ kind })}
            />
          ))}
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}
