import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { formatPhone } from '@/domain/phone';
import type { Invitation, Role } from '@/domain/records/team';
import { canManageRole } from '@/domain/team-rules';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { getRoleName, joinDetails } from '@/lib/format';
import { showMessage } from '@/providers/messages';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { inviteMember, withdrawInvitation } from '@/services/team/team';

export function InvitationRow({ invitation, role }: { invitation: Invitation; role: Role }): ReactNode {
  const { t, language } = useLocalizer();
  const { context, syncLoop } = useStoreSession();
  const contact = formatPhone(invitation.contact);
  const hasExpired = Date.parse(invitation.expiresAt) <= context.clock.getTimeMs();
  const resending = useAction(async () => {
    await inviteMember(context, { ...invitation, language });
    showMessage({ text: t('team.invitationSent', { contact }) });
    await syncLoop.syncNow();
  });
  const withdrawal = useAction(async () => {
    await withdrawInvitation(context, invitation.id);
    await syncLoop.syncNow();
  });
  const actions = canManageRole(useWorkspace().role, role) && (
    <Row>
      <Button
        isFlexible
        variant="outlined"
        isDestructive
        label={t('team.withdraw')}
        isBusy={withdrawal.isRunning}
        onPress={withdrawal.run}
      />
      <Button
        isFlexible
        variant="outlined"
        label={t('team.resend')}
        isBusy={resending.isRunning}
        onPress={resending.run}
      />
    </Row>
  );
  return (
    <ListRow
      badge={{ icon: 'email-fast', hue: 'yellow' }}
      title={invitation.displayName}
      detail={joinDetails([contact, getRoleName(role, t)])}
      footer={actions}
    >
      <Pill hue={hasExpired ? 'red' : 'yellow'} label={t(hasExpired ? 'team.expired' : 'team.invited')} />
    </ListRow>
  );
}
