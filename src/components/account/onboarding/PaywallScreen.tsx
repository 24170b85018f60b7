import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';

import { BrandMark } from '@/components/shell/BrandMark';
import { TabHeader } from '@/components/shell/TabHeader';
import { Button } from '@/components/ui/controls/Button';
import { OptionList } from '@/components/ui/controls/OptionList';
import { Notice } from '@/components/ui/feedback/Notice';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Icon } from '@/components/ui/Icon';
import { Divider, HeroCard } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useManageSubscription } from '@/hooks/account/useManageSubscription';
import { usePaywall } from '@/hooks/account/usePaywall';
import type { SubscriptionStatus } from '@/lib/adapters/billing';

type InactiveStatus = Exclude<SubscriptionStatus, 'active'>;

const STATUS_TEXTS: Record<InactiveStatus, { title: string; message: string }> = {
  none: { title: 'One coach for all of it', message: 'Everything is included, with no ads.' },
  expired: { title: 'Your subscription has ended', message: 'Your logs are all still here. Renew to carry on.' },
  refused: {
    title: 'The payment didn’t go through',
    message: 'Check your payment method in the store, then try again.',
  },
  pending: { title: 'Your purchase is pending', message: 'Quotient opens as soon as the store confirms it.' },
};
const BENEFITS = [
  'Food by photo, voice, barcode or text',
  'Training plans that progress with you',
  'Readiness, trends and your true weight',
  'Supplements and meds, with reminders',
];

function PaywallHero({ status }: { status: InactiveStatus }): ReactElement {
  const { title, message } = STATUS_TEXTS[status];
  return (
    <HeroCard>
      <Row gap={14}>
        <BrandMark size={56} />
        <Column fill gap={2}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
      </Row>
      <Divider />
      {BENEFITS.map((benefit) => (
        <Row key={benefit} gap={10}>
          <Icon icon={Check} color="nutrition" size={18} />
          <Text fill>{benefit}</Text>
        </Row>
      ))}
    </HeroCard>
  );
}

interface PaywallScreenProps {
  status: InactiveStatus;
  onStatusChange: (status: SubscriptionStatus) => void;
}

export function PaywallScreen({ status, onStatusChange }: PaywallScreenProps): ReactElement {
  const { offers, isStoreUnreachable, retry, purchase, restore } = usePaywall(onStatusChange);
  const manageSubscription = useManageSubscription();
  const [chosenOfferId, setChosenOfferId] = useState<string | null>(null);
  const offerId = chosenOfferId ?? offers?.[0]?.id ?? null;
  const options = offers?.map(({ id, period, priceText }) => ({
    value: id,
    label: period === 'year' ? 'Yearly' : 'Monthly',
    description: `${priceText} a ${period}`,
  }));

  const footer = (
    <>
      <Button
        label={status === 'expired' ? 'Renew' : 'Subscribe'}
        disabled={!offerId || status === 'pending'}
        isLoading={purchase.isPending}
        onPress={() => offerId && purchase.run(offerId)}
      />
      <Button label="Restore purchase" variant="plain" isLoading={restore.isPending} onPress={restore.run} />
    </>
  );
  return (
    <Screen header={<TabHeader overline="Quotient" title="Membership" />} footer={footer}>
      <ScreenScroll>
        {isStoreUnreachable && (
          <Notice
            role="alert"
            icon={CloudOff}
            color="warning"
            message="The store can’t be reached right now."
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
        <PaywallHero status={status} />
        {options && <OptionList label="Subscription" options={options} value={offerId} onChange={setChosenOfferId} />}
        {!options && !isStoreUnreachable && <Skeleton height={124} />}
        {status === 'refused' && <Button label="Open the store" variant="secondary" onPress={manageSubscription} />}
        <Text variant="caption" color="textTertiary">
          It renews automatically until you cancel in your store account. With or without it, you can export or delete
          your data in Settings.
        </Text>
        <Button label="Privacy" variant="plain" isCompact onPress={() => router.push('/about/privacy')} />
      </ScreenScroll>
    </Screen>
  );
}
