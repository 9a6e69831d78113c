import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { SPACING } from '@/constants/layout';
import type { QueryState } from '@/hooks/use-store-query';
import { describeError } from '@/lib/describe-error';

/** The loading, error or not-found state of a query that has nothing to show. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (query.error) {
    const text = describeError(query.error, t, t('errors.notLoaded'));
    return (
      <EmptyState
        icon="alert-circle"
        hue="red"
        text={text}
        action={{ label: t('common.retry'), onPress: query.retry }}
      />
    );
  }
  if (query.data === null) return <EmptyState icon="help-circle" hue="slate" text={t('errors.notFound')} />;
  return <Spinner style={styles.indicator} />;
}

type QueryViewProps<Data> = { query: QueryState<Data | null>; children: (data: Data) => ReactNode };

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  return error || data === undefined || data === null ? <QueryFallback query={query} /> : children(data);
}

const styles = StyleSheet.create({
  indicator: { padding: SPACING.xl },
});
