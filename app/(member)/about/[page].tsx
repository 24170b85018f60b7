import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ABOUT_PAGES } from '@/components/account/about/aboutPages';
import { AboutPoints } from '@/components/account/about/AboutPoints';
import { SettingsPage } from '@/components/account/settings/SettingsPage';

export default function AboutRoute(): ReactElement {
  const params = useLocalSearchParams<{ page: string }>();
  const page = ABOUT_PAGES.find(({ name }) => name === params.page);
  if (!page) return <Redirect href="/settings" />;
  return (
    <SettingsPage title={page.title}>
      <AboutPoints points={page.points} />
    </SettingsPage>
  );
}
