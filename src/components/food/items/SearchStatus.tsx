import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import type { FoodSearch } from '@/hooks/food/useFoodSearch';
import { isNetworkError } from '@/lib/api/apiError';

/** The state of the server's search, shown below the results from the phone. */
export function SearchStatus({ search }: { search: FoodSearch }): ReactElement {
  if (search.isSearching) return <Skeleton height={60} />;
  if (!isNetworkError(search.error)) return <ErrorNotice error={search.error} onRetry={search.retrySearch} />;
  return (
    <Notice
      icon={CloudOff}
      color="textTertiary"
      message="You’re offline, so this covers your own and everyday foods. Brands need a connection."
      action={{ label: 'Retry', onPress: search.retrySearch }}
    />
  );
}
