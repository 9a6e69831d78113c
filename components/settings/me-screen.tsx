import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '@/components/sync/sync-badge';
import { SyncNowButton } from '@/components/sync/sync-now-button';
import { Button } from '@/components/ui/button';
import { Card, IntroCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { Column } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LANGUAGES } from '@/domain/language';
import { useAction } from '@/hooks/use-action';
import { usePermission } from '@/hooks/use-permission';
import { useSettingsUpdate } from '@/hooks/use-settings-update';
import { getRoleName } from '@/lib/format';
import { useConfirmation } from '@/providers/confirmation-provider';
import { useDeviceSettings } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { signOutOfStore } from '@/services/account/sign-out';
import { APPEARANCES } from '@/services/device-settings';

function DisplayCard(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useSettingsUpdate();
  const languageOptions = LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }));
  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    label: t(`settings.appearances.${value}`),
  }));
  return (
    <Card>
      <Column>
        <Text variant="label">{t('settings.language')}</Text>
        <ChoiceChips
          label={t('settings.language')}
          options={languageOptions}
          value={useLanguage()}
          onChange={(language) => updateSettings({ language })}
        />
      </Column>
      <Column>
        <Text variant="label">{t('settings.appearance')}</Text>
        <ChoiceChips
          label={t('settings.appearance')}
          options={appearanceOptions}
          value={useDeviceSettings().appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </Column>
    </Card>
  );
}

function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const askConfirmation = useConfirmation();
  const signingOut = useAction(() => signOutOfStore(context));

  function confirmSignOut(): void {
    askConfirmation({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      onConfirm: signingOut.run,
    });
  }

  return (
    <Button
      variant="outlined"
      isDestructive
      icon="logout"
      label={t('account.signOut')}
      isBusy={signingOut.isRunning}
      onPress={confirmSignOut}
    />
  );
}

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const { store, member, role } = useWorkspace();
  const { label, hue } = useSyncSummary();
  return (
    <Screen isScrollable>
      <IntroCard
        overline={store.name}
        title={member.displayName}
        pill={<Pill hue="blue" label={getRoleName(role, t)} />}
      >
        <Text color="secondaryText">{useDeviceSettings().activeUser?.contact}</Text>
      </IntroCard>
      {usePermission('settings') && (
        <Card title={t('settings.title')}>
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
        </Card>
      )}
      <Card title={t('sync.title')} accessory={<Pill hue={hue} label={label} />}>
        <SyncNowButton />
      </Card>
      <DisplayCard />
      <SignOutButton />
    </Screen>
  );
}
