import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark } from '@/components/shell/BrandMark';
import { Button } from '@/components/ui/controls/Button';
import { HeroCard, ListCard } from '@/components/ui/layout/Card';
import { Column } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useAccountManager } from '@/hooks/useAccountManager';
import { useAdapters } from '@/hooks/useAdapters';
import { GUTTER } from '@/theme/tokens';

export function WelcomeScreen(): ReactElement {
  const { apiUrl, WelcomeAccessory } = useAdapters();
  const accountManager = useAccountManager();
  const footer = (
    <>
      <Button label="Create account" onPress={() => router.push('/sign-in?intent=sign_up')} />
      <Button label="Sign in" variant="secondary" onPress={() => router.push('/sign-in?intent=sign_in')} />
      {WelcomeAccessory && <WelcomeAccessory apiUrl={apiUrl} onSignIn={accountManager.signIn} />}
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenScroll contentContainerStyle={styles.content}>
        <HeroCard>
          <Column gap={12} align="center" style={styles.hero}>
            <BrandMark size={120} />
            <Text variant="numberHero" role="heading" maxFontSizeMultiplier={1.2}>
              Quotient
            </Text>
            <Text color="textSecondary" align="center">
              Food, training and recovery in one daily score, with a coach who knows all three.
            </Text>
          </Column>
        </HeroCard>
        <ListCard>
          <ListRow
            icon={Utensils}
            iconColor="nutrition"
            title="Log a meal in seconds"
            subtitle="Type it, scan it, snap it or say it"
          />
          <ListRow
            icon={Dumbbell}
            iconColor="training"
            title="Train with a plan"
            subtitle="It grows with you, and needs no signal"
          />
          <ListRow
            icon={MessageCircle}
            iconColor="body"
            title="You have the last word"
            subtitle="The coach drafts, and you approve"
          />
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: GUTTER },
  hero: { paddingVertical: 36, paddingHorizontal: 12 },
});
