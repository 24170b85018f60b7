import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';

import { RecipeList } from './RecipeList';

export function RecipeLibraryScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const footer = (
    <Row>
      <Button fill icon={Link} label="Import" variant="secondary" onPress={() => router.push('/recipes/import')} />
      <Button fill icon={Plus} label="Create" onPress={() => router.push('/recipes/edit')} />
    </Row>
  );
  return (
    <Screen resizesForKeyboard header={<ScreenHeader title="Recipes" />} footer={footer}>
      <RecipeList
        query={query}
        emptyLibraryContent={
          <Notice
            icon={ChefHat}
            title="No recipes of your own yet"
            message="Import one from a link, create your own, or start from one of these."
          />
        }
        onChangeQuery={setQuery}
        onSelect={(recipe) => router.push(`/recipes/${recipe.id}`)}
      />
    </Screen>
  );
}
