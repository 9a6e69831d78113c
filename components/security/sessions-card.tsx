import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Account } from '@/domain/account/protocol';
import { useUserContext } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { useConfirmation } from '@/providers/confirmation-provider';
import { callSessionRoute } from '@/services/account/api';

export function SessionsCard({
  sessions,
  onChange,
}: Pick<Account, 'sessions'> & { onChange: () => void }): ReactNode {
  const { t, formatShortDateTime } = useLocalizer();
  const context = useUserContext();
  const askConfirmation = useConfirmation();
  const revocation = useAction(async (sessionId: string) => {
    await callSessionRoute(context, '/account/sessions/revoke', { sessionId });
    onChange();
  });

  function confirmRevocation(sessionId: string, name: string): void {
    askConfirmation({
      title: t('security.revokeDevice', { name }),
      message: t('security.revokeMessage'),
      confirmLabel: t('security.revoke'),
      isDestructive: true,
      onConfirm: () => revocation.run(sessionId),
    });
  }

  return (
    <Card title={t('security.devices')}>
      {sessions.map(({ id, deviceName, lastSeenAt, isCurrent }) => (
        <Row key={id} gap="md">
          <Badge icon="cellphone" hue="slate" />
          <Column isFlexible>
            <Text variant="strong">{deviceName}</Text>
            <Text variant="hint" color="secondaryText">
              {t('security.lastSync', { time: formatShortDateTime(lastSeenAt) })}
            </Text>
          </Column>
          {isCurrent ? (
            <Pill hue="green" label={t('security.thisDevice')} />
          ) : (
            <IconButton
              icon="logout"
              color="red"
              label={t('security.revokeDevice', { name: deviceName })}
              onPress={() => confirmRevocation(id, deviceName)}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}
