import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import type { QueryState } from '@/hooks/use-store-query';

type RecordScreenProps<Data> = {
  title: string;
  query: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
};

/** Shows a screen's loading, error or not-found state until its record is there. `children` renders the screen itself. */
export function RecordScreen<Data>({ title, query, children }: RecordScreenProps<Data>): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen title={title} isScrollable>
      <QueryFallback query={query} />
    </Screen>
  );
}
