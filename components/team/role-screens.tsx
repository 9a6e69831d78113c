import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/forms/form-screen';
import { NumberField, TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { PERMISSIONS, type Permission } from '@/domain/permissions';
import { roleFieldsSchema, type Role, type RoleFields } from '@/domain/records/team';
import { isOwner } from '@/domain/team-rules';
import { navigateBack } from '@/hooks/navigation';
import { useEditSubmission } from '@/hooks/use-edit-submission';
import { useForm } from '@/hooks/use-form';
import { useNumberCodecs } from '@/hooks/use-formatter';
import { useIsOwner } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { textCodec } from '@/lib/form-schemas';
import { getRoleName } from '@/lib/format';
import { useStoreSession } from '@/providers/store-provider';
import { createRole, findRole, updateRole } from '@/services/team/team';

const NEW_ROLE: RoleFields & Pick<Role, 'preset'> = {
  name: '',
  permissions: ['sell'],
  maxDiscountPct: null,
  preset: null,
};

/** Read-only without `onChange`. */
function PermissionsCard({
  granted,
  onChange,
}: {
  granted: Permission[];
  onChange?: (granted: Permission[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  const togglePermission = (toggled: Permission): void =>
    onChange?.(PERMISSIONS.filter((permission) => granted.includes(permission) !== (permission === toggled)));
  return (
    <Card title={t('team.permissionsTitle')}>
      {PERMISSIONS.map((permission) => (
        <SwitchRow
          key={permission}
          label={t(`team.permissions.${permission}`)}
          hint={t(`team.permissionHints.${permission}`)}
          value={granted.includes(permission)}
          isDisabled={!onChange}
          onChange={() => togglePermission(permission)}
        />
      ))}
    </Card>
  );
}

function RoleForm({
  title,
  role,
  onSubmit,
}: {
  title: string;
  role: typeof NEW_ROLE;
  onSubmit: (fields: RoleFields) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { percentage } = useNumberCodecs();
  const { shape } = roleFieldsSchema;
  const form = useForm({
    initialValues: {
      name: role.name,
      permissions: role.permissions,
      maxDiscountPct: percentage.formatValue(role.maxDiscountPct),
    },
    schema: z.object({
      ...shape,
      name: textCodec.parseWith(shape.name),
      maxDiscountPct: percentage.parseWith(shape.maxDiscountPct),
    }),
    onSubmit,
  });
  return (
    <FormScreen title={title} form={form}>
      <Card>
        {role.preset === null && <TextField name="name" label={t('common.name')} isRequired />}
        <NumberField
          name="maxDiscountPct"
          label={t('team.maxDiscount')}
          hint={t('team.maxDiscountHint')}
          suffix="%"
        />
      </Card>
      <PermissionsCard
        granted={form.values.permissions}
        onChange={(permissions) => void form.setFieldValue('permissions', permissions)}
      />
    </FormScreen>
  );
}

export function CreateRoleScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();

  async function saveRole(fields: RoleFields): Promise<void> {
    await createRole(context, fields);
    navigateBack();
  }

  return <RoleForm title={t('team.addRole')} role={NEW_ROLE} onSubmit={saveRole} />;
}

function RoleDetail({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  const saveRole = useEditSubmission<RoleFields>(role, updateRole);
  const title = getRoleName(role, t);
  if (useIsOwner() && !isOwner(role)) return <RoleForm title={title} role={role} onSubmit={saveRole} />;
  return (
    <Screen title={title} isScrollable>
      <Notice text={t(isOwner(role) ? 'team.ownerRoleFixed' : 'team.onlyOwnersEdit')} />
      <PermissionsCard granted={role.permissions} />
    </Screen>
  );
}

export function RoleScreen(): ReactNode {
  const { t } = useTranslation();
  const { roleId } = useLocalSearchParams<{ roleId: string }>();
  return (
    <RecordScreen title={t('team.role')} query={useStoreQuery(findRole, roleId)}>
      {(role) => <RoleDetail role={role} />}
    </RecordScreen>
  );
}
