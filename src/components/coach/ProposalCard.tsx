import type { PreviewRow } from '@core/coach/coachReply';
import { formatRelativeDate } from '@core/dates/formatDate';
import { HOUR_MS, MINUTE_MS } from '@core/dates/localDate';
import { joinDetails } from '@core/doses/describeDoses';
import type { Proposal } from '@core/records/schemas/chat';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Badge } from '@/components/ui/feedback/Badge';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useProposalDecision } from '@/hooks/coach/useProposalDecision';
import { useToday } from '@/hooks/useNow';
import { openRoute } from '@/lib/navigation';
import { createThemedStyles } from '@/theme/themeContext';
import type { ColorName } from '@/theme/tokens';

const ACTION_APPEARANCES: Record<Proposal['action'], { icon: LucideIcon; color: ColorName; linkLabel: string }> = {
  set_targets: { icon: Target, color: 'nutrition', linkLabel: 'See targets' },
  edit_workout: { icon: Repeat, color: 'training', linkLabel: 'See workout' },
  log_food: { icon: Utensils, color: 'nutrition', linkLabel: 'See food log' },
  log_metric: { icon: HeartPulse, color: 'body', linkLabel: 'See trend' },
  log_workout: { icon: Dumbbell, color: 'training', linkLabel: 'See history' },
  add_intake: { icon: Pill, color: 'intake', linkLabel: 'See your list' },
};

const STATUS_BADGES = {
  approved: { label: 'Approved', color: 'success' },
  rejected: { label: 'Rejected', color: 'textTertiary' },
  expired: { label: 'Expired', color: 'warning' },
} as const;

const ERROR_MESSAGES = {
  network_error: 'Try again when you’re back online.',
  proposal_outdated: 'This has changed since I suggested it, so I left it alone. Ask me again for a fresh one.',
  proposal_invalid: 'I can’t apply this one. Ask me again for a fresh one.',
  proposal_expired: 'This has expired. Ask me again for a fresh one.',
  proposal_approved: 'You already approved this on another device.',
  proposal_rejected: 'You already rejected this on another device.',
};

function describeExpiry(remainingMs: number): string {
  return remainingMs < HOUR_MS
    ? `expires in ${Math.ceil(remainingMs / MINUTE_MS)} min`
    : `expires in ${Math.round(remainingMs / HOUR_MS)} h`;
}

function ChangeRow({ row: { label, detail, before, after } }: { row: PreviewRow }): ReactElement {
  const styles = useStyles();
  const changeText = before === null ? after : `from ${before} to ${after}`;
  return (
    <Row
      wrap={before !== null}
      accessible
      role="group"
      aria-label={joinDetails([label, detail, changeText])}
      style={styles.changeRow}
    >
      <Column style={styles.label}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" color="textTertiary">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Row wrap justify="flex-end" style={before === null ? styles.value : styles.change}>
        {before !== null && (
          <>
            <Text variant="caption" color="textTertiary">
              {before}
            </Text>
            <Icon icon={ArrowRight} color="textTertiary" size={14} />
          </>
        )}
        <Text variant="numberSmall" align="right">
          {after}
        </Text>
      </Row>
    </Row>
  );
}

interface ProposalCardProps {
  proposal: Proposal;
  /** False above another screen, to which the member returns by closing the chat. */
  hasLink: boolean;
}

export function ProposalCard({ proposal, hasLink }: ProposalCardProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { status, remainingMs, isPending, error, approveProposal, rejectProposal } = useProposalDecision(proposal);
  const { title, date, rows, notes, warnings = [], path } = proposal.preview;
  const { icon, color, linkLabel } = ACTION_APPEARANCES[proposal.action];
  const isOpen = status === 'pending';
  const subtitle = joinDetails([
    date ? formatRelativeDate(date, today) : isOpen && 'From today',
    isOpen && describeExpiry(remainingMs),
  ]);

  return (
    <Card testID="proposal-card" style={isOpen && styles.openCard}>
      <Row gap={10}>
        <IconTile icon={icon} color={color} />
        <Column fill>
          <Text variant="titleSmall" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textTertiary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {status !== 'pending' && <Badge {...STATUS_BADGES[status]} />}
      </Row>
      {rows.map((row, index) => (
        <ChangeRow key={index} row={row} />
      ))}
      {notes.length > 0 && (
        <Text variant="caption" color="textTertiary">
          {notes.join(' ')}
        </Text>
      )}
      {warnings.length > 0 && <Notice icon={TriangleAlert} color="warning" message={warnings.join(' ')} />}
      {isOpen && <ErrorNotice error={error} messages={ERROR_MESSAGES} />}
      {(isOpen || status === 'expired') && (
        <Row>
          <Button
            fill
            isCompact
            label="Reject"
            variant="secondary"
            disabled={!isOpen || isPending}
            onPress={rejectProposal}
          />
          <Button fill isCompact label="Approve" disabled={!isOpen || isPending} onPress={approveProposal} />
        </Row>
      )}
      {status === 'approved' && hasLink && (
        <Button isCompact label={linkLabel} variant="secondary" onPress={() => openRoute(path)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  openCard: { borderColor: colors.text },
  changeRow: { rowGap: 2 },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '55%' },
  change: { flexGrow: 1, flexShrink: 1, rowGap: 2 },
}));
