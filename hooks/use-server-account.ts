import { useQuery } from '@tanstack/react-query';

import type { Account } from '@/domain/account/protocol';
import { useUserContext } from '@/hooks/use-account';
import type { QueryState } from '@/hooks/use-store-query';
import { QUERY_KEYS } from '@/providers/query-client';
import { fetchAccount } from '@/services/account/account';

/** The account as the server has it. It needs a network, and is fetched each time a screen opens. */
export function useServerAccount(): QueryState<Account> {
  const context = useUserContext();
  const { data, error, refetch } = useQuery({
    queryKey: [...QUERY_KEYS.account, context.userId],
    queryFn: () => fetchAccount(context),
    gcTime: 0,
  });
  return { data, error, retry: () => void refetch() };
}
