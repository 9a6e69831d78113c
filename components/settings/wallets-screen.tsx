import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { Badge } from '@/components/ui/badge';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LIMITS } from '@/domain/limits';
import { BANK_TRANSFER } from '@/domain/payments';
import { codeSchema } from '@/domain/schemas';
import { findSpelling } from '@/domain/text';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { textCodec } from '@/lib/form-schemas';
import { getWalletName } from '@/lib/payment-names';
import { showMessage } from '@/providers/messages';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { updateStore } from '@/services/store/store-settings';

function NewWalletSheet({
  onAdd,
  onClose,
}: {
  onAdd: (name: string) => Promise<void>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name: '' },
    schema: z.object({ name: textCodec.parseWith(codeSchema) }),
    async onSubmit({ name }) {
      await onAdd(name);
      onClose();
    },
  });
  return (
    <FormSheet title={t('payments.addWallet')} form={form} submitLabel={t('common.add')} onClose={onClose}>
      <TextField name="name" label={t('common.name')} autoFocus onSubmitEditing={form.submit} />
    </FormSheet>
  );
}

export function WalletsScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { id, wallets } = useWorkspace().store;
  const [isAdding, setIsAdding] = useState(false);
  const saveWallets = (names: string[]): Promise<void> =>
    updateStore(context, id, { wallets: [...new Set(names)] });
  const restoration = useAction(saveWallets);
  const removal = useAction(async (wallet: string) => {
    await saveWallets(wallets.filter((other) => other !== wallet));
    showMessage({
      text: t('common.lineRemoved', { name: getWalletName(wallet, t) }),
      action: { label: t('common.undo'), onPress: () => restoration.run(wallets) },
    });
  });
  return (
    <Screen
      title={t('payments.wallets')}
      isScrollable
      footer={
        <Button
          icon="plus"
          label={t('payments.addWallet')}
          isDisabled={wallets.length >= LIMITS.walletCount}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <Card>
        <Text color="secondaryText">{t('payments.walletsHint')}</Text>
        {wallets.map((wallet) => (
          <Row key={wallet} gap="md">
            <Badge icon={wallet === BANK_TRANSFER ? 'bank' : 'cellphone'} hue="blue" />
            <Column isFlexible>
              <Text variant="strong">{getWalletName(wallet, t)}</Text>
            </Column>
            <IconButton
              icon="delete"
              color="red"
              label={t('payments.remove', { name: getWalletName(wallet, t) })}
              onPress={() => removal.run(wallet)}
            />
          </Row>
        ))}
      </Card>
      {isAdding && (
        <NewWalletSheet
          onAdd={(name) => saveWallets([...wallets, findSpelling(name, wallets)])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
