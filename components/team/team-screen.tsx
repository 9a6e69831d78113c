import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationRow } from '@/components/team/invitation-row';
import { MemberPill } from '@/components/team/member-pill';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { LinkRow, ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { formatPhone } from '@/domain/phone';
import type { Role } from '@/domain/records/team';
import { useLocalizer } from '@/hooks/use-formatter';
import { useIsOwner } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getRoleName, joinDetails } from '@/lib/format';
import { getTeam } from '@/services/team/team';

function RolesCard({ roles }: { roles: Role[] }): ReactNode {
  const { t, formatPercentage } = useLocalizer();
  const describeRole = ({ permissions, maxDiscountPct }: Role): string =>
    joinDetails([
      t('team.permissionCount', { count: permissions.length }),
      maxDiscountPct !== null && t('team.ceiling', { ceiling: formatPercentage(maxDiscountPct) }),
    ]);
  return (
    <Card title={t('team.roles')}>
      {roles.map((role) => (
        <LinkRow
          key={role.id}
          badge={{ icon: 'shield-account', hue: 'slate' }}
          title={getRoleName(role, t)}
          detail={describeRole(role)}
          onPress={() => router.push(`/team/roles/${role.id}`)}
        />
      ))}
      {useIsOwner() && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('team.addRole')}
          onPress={() => router.push('/team/roles/create')}
        />
      )}
    </Card>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('team.title')}
      isScrollable
      footer={
        <Button icon="account-plus" label={t('team.invite')} onPress={() => router.push('/team/invite')} />
      }
    >
      <QueryView query={useStoreQuery(getTeam)}>
        {({ members, invitations, roles }) => (
          <>
            <Column>
              {members.map(({ member, role, contact }) => (
                <ListRow
                  key={member.id}
                  badge={{ icon: 'account', hue: member.active ? 'blue' : 'slate' }}
                  title={member.displayName}
                  detail={contact && formatPhone(contact)}
                  onPress={() => router.push(`/team/${member.id}`)}
                >
                  <MemberPill member={member} role={role} />
                </ListRow>
              ))}
              {invitations.map((row) => (
                <InvitationRow key={row.invitation.contact} {...row} />
              ))}
            </Column>
            <RolesCard roles={roles} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
