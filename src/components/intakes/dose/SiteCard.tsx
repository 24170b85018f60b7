import { describeSiteUse } from '@core/doses/describeDoses';
import { findLastDoseAtSite, findLastTakenDose } from '@core/doses/doseLogs';
import { INJECTION_SITE_LABELS } from '@core/doses/intakeOptions';
import type { ReactElement } from 'react';

import { Card, Divider } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { DoseForm } from '@/hooks/intakes/useDoseForm';
import { useToday } from '@/hooks/useNow';

import { SiteMap } from './SiteMap';

export function SiteCard({ form }: { form: DoseForm }): ReactElement {
  const today = useToday();
  const { site } = form.values;
  const previousSite = findLastTakenDose(form.otherLogs)?.site;
  const emptyHint = previousSite ? 'Each shows the time since you last used it' : 'A site is needed to save';

  return (
    <Card>
      <Text variant="titleSmall" role="heading">
        Where did it go?
      </Text>
      <SiteMap logs={form.otherLogs} value={site} onChange={(nextSite) => form.changeValues({ site: nextSite })} />
      <Divider />
      <Row gap={12}>
        <Column fill aria-live="polite">
          <Text variant="titleSmall">{site ? INJECTION_SITE_LABELS[site] : 'Tap a site'}</Text>
          <Text variant="caption" color="textTertiary">
            {site ? describeSiteUse(findLastDoseAtSite(form.otherLogs, site), today) : emptyHint}
          </Text>
        </Column>
        {previousSite && !form.editedLog && (
          <Text variant="caption" color="textTertiary" align="right">
            {`Last time:\n${INJECTION_SITE_LABELS[previousSite].toLowerCase()}`}
          </Text>
        )}
      </Row>
    </Card>
  );
}
