import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard, DataCard, StoreCard } from '@/components/settings/link-cards';
import { useSyncSummary } from '@/components/sync/sync-badge';
import { SyncNowButton } from '@/components/sync/sync-now-button';
import { Button } from '@/components/ui/button';
import { Card, IntroCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { Column } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LANGUAGES } from '@/domain/language';
import { formatPhone } from '@/domain/phone';
import { useAction } from '@/hooks/use-action';
import { useSettingsUpdate } from '@/hooks/use-settings-update';
import { getRoleName } from '@/lib/format';
import { useAccount } from '@/providers/account-provider';
import { useConfirmation } from '@/providers/confirmation-provider';
import { useDeviceSettings } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { pushAndSignOut } from '@/services/account/sign-out';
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
  const signingOut = useAction(() => pushAndSignOut(context));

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
        <Text color="secondaryText">{formatPhone(useAccount().user.contact)}</Text>
      </IntroCard>
      <AccountCard />
      <StoreCard />
      <Card title={t('sync.title')} accessory={<Pill hue={hue} label={label} />}>
        <SyncNowButton />
      </Card>
      <DisplayCard />
      <DataCard />
      <SignOutButton />
    </Screen>
  );
}
