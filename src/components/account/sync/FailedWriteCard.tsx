import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { ConfirmSheet } from '@/components/ui/overlays/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';
import { openRoute } from '@/lib/navigation';
import type { QueuedWrite } from '@/storage/writeQueue';

import { describeFailedWrite } from './describeFailedWrite';

export function FailedWriteCard({ write }: { write: QueuedWrite }): ReactElement {
  const { recordStore } = useMember();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { overline, title, reason, editRoute } = describeFailedWrite(write);

  async function discardWrite(): Promise<void> {
    setIsDiscarding(false);
    await recordStore.discardWrite(write);
  }

  return (
    <Card>
      <Column gap={2}>
        {overline ? (
          <Text variant="overline" color="textTertiary">
            {overline}
          </Text>
        ) : null}
        <Text variant="titleSmall" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="danger">
          {reason}
        </Text>
      </Column>
      <Row wrap>
        <Button isCompact label="Discard" variant="secondary" onPress={() => setIsDiscarding(true)} />
        <Button isCompact label="Retry" variant="secondary" onPress={() => recordStore.retryWrite(write)} />
        {!write.record.deletedAt && <Button isCompact label="Fix" onPress={() => openRoute(editRoute)} />}
      </Row>
      <ConfirmSheet
        visible={isDiscarding}
        title="Discard this change?"
        message="It is removed from this phone. If an earlier version was synced, that version comes back."
        confirmLabel="Discard"
        isDestructive
        onConfirm={discardWrite}
        onCancel={() => setIsDiscarding(false)}
      />
    </Card>
  );
}
