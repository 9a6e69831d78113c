import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { useForm } from '@/hooks/use-form';
import { serverUrlCodec } from '@/lib/form-schemas';
import { useDevice, useDeviceSettings } from '@/providers/device-provider';
import { setServerUrl } from '@/services/device';

function ServerAddressSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({
    initialValues: { url: useDeviceSettings().serverUrl ?? '' },
    schema: z.object({ url: serverUrlCodec.parseWith(z.string().nullable()) }),
    async onSubmit({ url }) {
      await setServerUrl(device, url ?? device.defaultServerUrl);
      onClose();
    },
  });
  return (
    <FormSheet title={t('account.server')} form={form} onClose={onClose}>
      <TextField
        name="url"
        label={t('account.serverAddress')}
        hint={t('account.serverHint')}
        placeholder={device.defaultServerUrl}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

export function ServerAddressButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(useDevice().serverUrl === '');
  return (
    <>
      <Button variant="plain" icon="server" label={t('account.server')} onPress={() => setIsOpen(true)} />
      {isOpen && <ServerAddressSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
