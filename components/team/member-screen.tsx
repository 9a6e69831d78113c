import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCodeRow } from '@/components/security/recovery-code-row';
import { MemberPill } from '@/components/team/member-pill';
import { useRoleOptions } from '@/components/team/role-options';
import { Button } from '@/components/ui/button';
import { Card, IntroCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { Notice } from '@/components/ui/notice';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { formatPhone } from '@/domain/phone';
import type { Member } from '@/domain/records/team';
import { canManageRole, isOwner } from '@/domain/team-rules';
import { useAction } from '@/hooks/use-action';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useConfirmation } from '@/providers/confirmation-provider';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { callSessionRoute } from '@/services/account/api';
import {
  assignRole,
  findTeamMember,
  listRoles,
  setMemberActive,
  type TeamMember,
} from '@/services/team/team';

function RoleCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const askConfirmation = useConfirmation();
  const options = useRoleOptions(useStoreQuery(listRoles).data ?? []);
  const assignment = useAction((roleId: string) => assignRole(context, member.id, roleId));

  function confirmRole(roleId: string): void {
    if (roleId === member.roleId) return;
    const role = options.find((option) => option.value === roleId)?.label;
    askConfirmation({
      title: t('team.changeRoleTitle'),
      message: t('team.changeRoleMessage', { name: member.displayName, role }),
      confirmLabel: t('team.changeRole'),
      onConfirm: () => assignment.run(roleId),
    });
  }

  return (
    <Card title={t('team.role')}>
      <ChoiceChips label={t('team.role')} options={options} value={member.roleId} onChange={confirmRole} />
    </Card>
  );
}

function ActivationButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const askConfirmation = useConfirmation();
  const toggle = useAction(() => setMemberActive(context, member.id, !member.active));
  if (!member.active) return <Button label={t('team.reactivate')} onPress={toggle.run} />;

  const confirmation = {
    title: t('team.deactivateTitle', { name: member.displayName }),
    message: t('team.deactivateMessage'),
    confirmLabel: t('team.deactivate'),
    isDestructive: true,
    onConfirm: toggle.run,
  };
  return (
    <Button
      variant="outlined"
      isDestructive
      label={t('team.deactivate')}
      onPress={() => askConfirmation(confirmation)}
    />
  );
}

function MemberDetail({ member, role, contact }: TeamMember): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const actor = useWorkspace().role;
  const canManage = canManageRole(actor, role);
  const canIssueCode = isOwner(actor) && member.active && member.id !== context.userId;
  const issueCode = (password: string): Promise<{ recoveryCode: string }> =>
    callSessionRoute(context, '/members/recovery-code', {
      storeId: context.storeId,
      userId: member.id,
      password,
    });
  return (
    <Screen title={t('team.member')} isScrollable footer={canManage && <ActivationButton member={member} />}>
      <IntroCard
        overline={t('team.title')}
        title={member.displayName}
        subtitle={contact && formatPhone(contact)}
        pill={<MemberPill member={member} role={role} />}
      />
      {!canManage && <Notice text={t('team.cannotManage')} />}
      {canManage && member.active && <RoleCard member={member} />}
      {canIssueCode && (
        <Card>
          <RecoveryCodeRow hint={t('team.recoveryHint')} issueCode={issueCode} />
        </Card>
      )}
    </Screen>
  );
}

export function MemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  return (
    <RecordScreen title={t('team.member')} query={useStoreQuery(findTeamMember, memberId)}>
      {(teamMember) => <MemberDetail {...teamMember} />}
    </RecordScreen>
  );
}
