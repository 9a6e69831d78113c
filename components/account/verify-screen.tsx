import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFrame } from '@/components/account/account-frame';
import { FormError } from '@/components/forms/form-layout';
import { TextField } from '@/components/forms/text-field';
import { OfflineNotice } from '@/components/sync/offline-notice';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { CODE_DIGIT_COUNT } from '@/domain/account/protocol';
import { formatPhone } from '@/domain/phone';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useSettingsUpdate } from '@/hooks/use-settings-update';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import { useLanguage } from '@/providers/language-provider';
import { showMessage } from '@/providers/messages';
import { resendCode, verifyCode } from '@/services/account/sign-in';

export function VerifyScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const updateSettings = useSettingsUpdate();
  const language = useLanguage();
  const contact = formatPhone(useDeviceSettings().pendingChallenge?.contact ?? '');
  const digitsSchema = z.string().length(CODE_DIGIT_COUNT, t('account.codeLength'));
  const form = useForm({
    initialValues: { code: '' },
    schema: z.object({ code: z.preprocess((code: string) => code.replace(/\D/g, ''), digitsSchema) }),
    onSubmit: ({ code }) => verifyCode(device, code, language),
  });
  const resend = useAction(async () => {
    await resendCode(device);
    showMessage({ text: t('account.codeResent') });
  });

  return (
    <AccountFrame headline={t('account.verifyHeadline')} sentence={t('account.verifySentence', { contact })}>
      <FormikProvider value={form}>
        <OfflineNotice />
        <TextField
          name="code"
          label={t('account.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={form.submit}
        />
        <FormError />
        <Button label={t('common.continue')} isBusy={form.isSaving} onPress={form.submit} />
        <Row>
          <Button
            variant="plain"
            label={t('common.back')}
            onPress={() => updateSettings({ pendingChallenge: null })}
          />
          <Button
            isFlexible
            variant="plain"
            label={t('account.resendCode')}
            isBusy={resend.isRunning}
            onPress={resend.run}
          />
        </Row>
      </FormikProvider>
    </AccountFrame>
  );
}
