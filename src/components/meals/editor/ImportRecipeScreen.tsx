import { MAX_INGREDIENT_COUNT } from '@core/meals/mealOptions';
import { extractWebUrl } from '@core/meals/recipes/recipeText';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { TextField } from '@/components/ui/controls/TextField';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';
import { useApi } from '@/hooks/useMember';
import { readData } from '@/lib/api/apiClient';
import { isNetworkError } from '@/lib/api/apiError';
import { describeError } from '@/lib/api/describeError';
import { getDeviceLocale } from '@/lib/locale';
import { createImportedForm, EMPTY_RECIPE_FORM, type RecipeForm } from '@/lib/meals/recipeForm';

import { RecipeEditor } from './RecipeEditor';

const MAX_URL_LENGTH = 1990;

const PAGE_FAILURE_MESSAGES: Record<string, string> = {
  page_unreachable: 'The site didn’t let us in, or the link is wrong.',
  page_timeout: 'The site took too long to answer.',
  page_too_large: 'The page is too large.',
  recipe_not_found: 'We found no ingredient list on it.',
  recipe_too_long: `It lists more than ${MAX_INGREDIENT_COUNT} ingredients.`,
};

function ImportFailure({ error }: { error: unknown }): ReactElement | null {
  if (!error || isNetworkError(error)) {
    return (
      <ErrorNotice
        error={error}
        messages={{ network_error: 'Your link is saved. Try again when you’re back online.' }}
      />
    );
  }
  return (
    <Notice
      role="alert"
      icon={CircleAlert}
      color="danger"
      title="Couldn't read this page"
      message={describeError(error, PAGE_FAILURE_MESSAGES)}
    />
  );
}

export function ImportRecipeScreen(): ReactElement {
  const api = useApi();
  const [linkText, setLinkText] = useDraft<string>('recipes/import-link');
  const [showsLinkError, setShowsLinkError] = useState(false);
  const [form, setForm] = useState<RecipeForm | null>(null);
  const url = extractWebUrl(linkText ?? '');

  function openEditor(initialForm: RecipeForm): void {
    setForm(initialForm);
    setLinkText(null);
  }

  const pageImport = useAsyncAction(async () => {
    setShowsLinkError(url === null);
    if (url === null) return;
    Keyboard.dismiss();
    openEditor(
      createImportedForm(await readData(api.POST('/recipes/import', { body: { url, locale: getDeviceLocale() } }))),
    );
  });

  if (form?.items.length === 0) return <RecipeEditor startsWithPaste title="New recipe" initialForm={form} />;
  if (form) return <RecipeEditor isUnsaved title="Check your recipe" initialForm={form} />;
  return (
    <Screen
      header={<ScreenHeader isModal title="Import a recipe" />}
      footer={<Button label="Read the page" isLoading={pageImport.isPending} onPress={pageImport.run} />}
    >
      <ScreenScroll>
        <TextField
          autoFocus
          label="Link to the recipe"
          placeholder="https://"
          icon={Link}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          maxLength={MAX_URL_LENGTH}
          value={linkText ?? ''}
          hint="You check every ingredient before anything is saved."
          error={showsLinkError && url === null ? 'Paste the web address of a recipe page.' : null}
          onChangeText={setLinkText}
          onSubmitEditing={() => pageImport.run()}
        />
        <ImportFailure error={pageImport.error} />
        {pageImport.isPending ? (
          <Skeleton height={220} />
        ) : (
          <ListCard>
            <ListRow
              icon={ClipboardPaste}
              iconColor="nutrition"
              title="Paste the ingredients"
              subtitle="From a page, a message or your notes"
              onPress={() => openEditor({ ...EMPTY_RECIPE_FORM, sourceUrl: url })}
            />
          </ListCard>
        )}
      </ScreenScroll>
    </Screen>
  );
}
