import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/forms/form-screen';
import { PasswordField, TextField } from '@/components/forms/text-field';
import { OfflineNotice } from '@/components/sync/offline-notice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { passwordSchema } from '@/domain/account/protocol';
import { foldText } from '@/domain/text';
import { useForm } from '@/hooks/use-form';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { deleteStore } from '@/services/account/stores';

export function DeleteStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { name } = useWorkspace().store;
  const isStoreName = (text: string): boolean => foldText(text) === foldText(name);
  const form = useForm({
    initialValues: { storeName: '', password: '' },
    schema: z.object({
      storeName: z.string().refine(isStoreName, t('settings.typeStoreName', { name })),
      password: passwordSchema,
    }),
    onSubmit: (confirmation) => deleteStore(context, confirmation),
  });
  return (
    <FormScreen title={t('settings.deleteStore')} form={form} submitLabel={t('common.delete')} isDestructive>
      <OfflineNotice />
      <Card>
        <Text variant="strong" color="red">
          {t('settings.deleteStoreWarning', { name })}
        </Text>
        <Button
          variant="outlined"
          icon="download"
          label={t('settings.exportFirst')}
          onPress={() => router.push('/settings/export')}
        />
      </Card>
      <Card>
        <TextField
          name="storeName"
          label={t('settings.storeName')}
          hint={t('settings.typeStoreName', { name })}
          autoCorrect={false}
        />
        <PasswordField name="password" label={t('security.yourPassword')} />
      </Card>
    </FormScreen>
  );
}
