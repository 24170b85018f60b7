import type { LocalDate } from '@core/dates/localDate';
import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

const TOOLS = [
  { label: 'Recipes', icon: ChefHat, pathname: '/recipes' },
  { label: 'Groceries', icon: ShoppingBasket, pathname: '/groceries' },
  { label: 'Fridge ideas', icon: Refrigerator, pathname: '/fridge' },
];

export function MealTools({ date }: { date: LocalDate }): ReactElement {
  return (
    <Row align="stretch">
      {TOOLS.map(({ label, icon, pathname }) => (
        <Card key={label} fill gap={4} style={styles.tool} onPress={() => router.push({ pathname, params: { date } })}>
          <Icon icon={icon} color="nutrition" />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tool: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: 10 } });
