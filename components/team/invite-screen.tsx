import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CONTACT_INPUT_PROPS } from '@/components/account/contact-field';
import { ChipsField } from '@/components/forms/choice-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { OfflineNotice } from '@/components/sync/offline-notice';
import { useRoleOptions } from '@/components/team/role-options';
import { Card } from '@/components/ui/card';
import { RecordScreen } from '@/components/ui/record-screen';
import { INVITATION_LIFETIME_DAYS } from '@/domain/account/protocol';
import { formatPhone } from '@/domain/phone';
import type { Role } from '@/domain/records/team';
import { idSchema, nameSchema } from '@/domain/schemas';
import { navigateBack } from '@/hooks/navigation';
import { useForm } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { createContactCodec, textCodec } from '@/lib/form-schemas';
import { joinDetails } from '@/lib/format';
import { showMessage } from '@/providers/messages';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { inviteMember, listRoles } from '@/services/team/team';

function InviteForm({ roles }: { roles: Role[] }): ReactNode {
  const { t, language } = useLocalizer();
  const { context, syncLoop } = useStoreSession();
  const contactCodec = createContactCodec(useWorkspace().store.phonePrefix);
  const roleOptions = useRoleOptions(roles);
  const cashierRoleId = roles.find((role) => role.preset === 'cashier')?.id;
  const form = useForm({
    initialValues: {
      displayName: '',
      contact: '',
      roleId: roleOptions.find((option) => option.value === cashierRoleId)?.value ?? '',
    },
    schema: z.object({
      displayName: textCodec.parseWith(nameSchema),
      contact: contactCodec.parseWith(z.string()),
      roleId: idSchema,
    }),
    async onSubmit(request) {
      await inviteMember(context, { ...request, language });
      void syncLoop.syncNow();
      showMessage({ text: t('team.invitationSent', { contact: formatPhone(request.contact) }) });
      navigateBack();
    },
  });
  const permissions = roles.find((role) => role.id === form.values.roleId)?.permissions ?? [];
  return (
    <FormScreen title={t('team.invite')} form={form} submitLabel={t('team.send')}>
      <OfflineNotice />
      <Card>
        <TextField name="displayName" label={t('common.name')} isRequired autoCapitalize="words" autoFocus />
        <TextField
          {...CONTACT_INPUT_PROPS}
          label={t('account.contact')}
          hint={t('team.inviteHint', { dayCount: INVITATION_LIFETIME_DAYS })}
          isRequired
        />
        <ChipsField
          name="roleId"
          label={t('team.role')}
          hint={joinDetails(permissions.map((permission) => t(`team.permissions.${permission}`)))}
          options={roleOptions}
        />
      </Card>
    </FormScreen>
  );
}

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('team.invite')} query={useStoreQuery(listRoles)}>
      {(roles) => <InviteForm roles={roles} />}
    </RecordScreen>
  );
}
