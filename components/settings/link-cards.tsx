import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { useAction } from '@/hooks/use-action';
import { useIsOwner, usePermission } from '@/hooks/use-permission';
import { useStoreSession } from '@/providers/store-provider';
import { lockApp } from '@/services/account/lock';
import { leaveStore } from '@/services/account/stores';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const locking = useAction(() => lockApp(context));
  const leaving = useAction(() => leaveStore(context));
  return (
    <Card>
      <LinkRow
        badge={{ icon: 'account-switch', hue: 'orange' }}
        title={t('settings.switchMember')}
        detail={t('settings.switchMemberHint')}
        onPress={locking.run}
      />
      <LinkRow
        badge={{ icon: 'shield-lock', hue: 'green' }}
        title={t('security.title')}
        detail={t('settings.securityHint')}
        onPress={() => router.push('/settings/security')}
      />
      <LinkRow
        badge={{ icon: 'swap-horizontal', hue: 'slate' }}
        title={t('settings.switchStore')}
        detail={t('settings.switchStoreHint')}
        onPress={leaving.run}
      />
    </Card>
  );
}

export function StoreCard(): ReactNode {
  const { t } = useTranslation();
  const canEditSettings = usePermission('settings');
  const canManageTeam = usePermission('manage_team');
  if (!canEditSettings && !canManageTeam) return null;
  return (
    <Card title={t('settings.title')}>
      {canEditSettings && (
        <>
          <LinkRow
            badge={{ icon: 'store-cog', hue: 'blue' }}
            title={t('settings.store')}
            detail={t('settings.storeHint')}
            onPress={() => router.push('/settings/store')}
          />
          <LinkRow
            badge={{ icon: 'star', hue: 'violet' }}
            title={t('settings.loyalty')}
            detail={t('settings.loyaltyHint')}
            onPress={() => router.push('/settings/loyalty')}
          />
          <LinkRow
            badge={{ icon: 'cellphone', hue: 'orange' }}
            title={t('payments.wallets')}
            onPress={() => router.push('/settings/wallets')}
          />
        </>
      )}
      {canManageTeam && (
        <LinkRow
          badge={{ icon: 'badge-account', hue: 'blue' }}
          title={t('team.title')}
          detail={t('settings.teamHint')}
          onPress={() => router.push('/team')}
        />
      )}
    </Card>
  );
}

export function DataCard(): ReactNode {
  const { t } = useTranslation();
  const canImportProducts = usePermission('manage_products');
  const canImportCustomers = usePermission('manage_customers');
  const isOwner = useIsOwner();
  if (!canImportProducts && !canImportCustomers) return null;
  return (
    <Card title={t('settings.data')}>
      {canImportProducts && (
        <LinkRow
          badge={{ icon: 'file-upload', hue: 'green' }}
          title={t('imports.titles.products')}
          onPress={() => router.push('/import/products')}
        />
      )}
      {canImportCustomers && (
        <LinkRow
          badge={{ icon: 'account-arrow-up', hue: 'violet' }}
          title={t('imports.titles.customers')}
          onPress={() => router.push('/import/customers')}
        />
      )}
      {isOwner && (
        <LinkRow
          badge={{ icon: 'download', hue: 'blue' }}
          title={t('fullExport.title')}
          onPress={() => router.push('/settings/export')}
        />
      )}
      {isOwner && (
        <LinkRow
          badge={{ icon: 'delete', hue: 'red' }}
          title={t('settings.deleteStore')}
          onPress={() => router.push('/settings/delete-store')}
        />
      )}
    </Card>
  );
}
