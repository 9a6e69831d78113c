import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';
import { getRoleName } from '@/lib/format';
import type { TeamMember } from '@/services/team/team';

export function MemberPill({ member, role }: Pick<TeamMember, 'member' | 'role'>): ReactNode {
  const { t } = useTranslation();
  return member.active ? (
    <Pill hue="blue" label={getRoleName(role, t)} />
  ) : (
    <Pill hue="slate" label={t('team.deactivated')} />
  );
}
