import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountFrame } from '@/components/account/account-frame';
import { AccountLinks } from '@/components/account/account-links';
import { DeviceNotices } from '@/components/account/device-notices';
import { Button } from '@/components/ui/button';
import { LinkRow } from '@/components/ui/list-row';
import { useUserContext } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useServerAccount } from '@/hooks/use-server-account';
import { useAccount } from '@/providers/account-provider';
import { selectStore } from '@/services/account/stores';

export function StoresScreen(): ReactNode {
  const { t } = useTranslation();
  const context = useUserContext();
  const selection = useAction((storeId: string) => selectStore(context, storeId));
  // Refreshes the stored list when there is a network.
  useServerAccount();
  return (
    <AccountFrame headline={t('account.storesHeadline')} sentence={t('account.storesSentence')}>
      <DeviceNotices />
      {useAccount().stores.map(({ storeId, storeName }) => (
        <LinkRow
          key={storeId}
          badge={{ icon: 'store', hue: 'blue' }}
          title={storeName}
          onPress={() => selection.run(storeId)}
        />
      ))}
      <Button
        variant="outlined"
        label={t('account.createAnotherStore')}
        onPress={() => router.push('/create-store')}
      />
      <AccountLinks />
    </AccountFrame>
  );
}
