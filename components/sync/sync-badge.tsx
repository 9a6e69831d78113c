import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Hue } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { usePalette } from '@/providers/palette-provider';
import { countUnsyncedChanges, type SyncState } from '@/services/sync/outbox';

export const SYNC_STATE_HUES: Record<SyncState, Hue> = { synced: 'green', pending: 'yellow', error: 'red' };

export function SyncStatePill({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation();
  return <Pill hue={SYNC_STATE_HUES[state]} label={t(`sync.states.${state}`)} />;
}

export function useSyncSummary(): { label: string; hue: Hue; icon: IconName } {
  const { t } = useTranslation();
  const { problem, isSyncing } = useSyncStatus();
  const counts = useStoreQuery(countUnsyncedChanges).data;
  if (counts && counts.errorCount > 0) {
    return { label: t('sync.errorCount', { count: counts.errorCount }), hue: 'red', icon: 'cloud-alert' };
  }
  if (counts && counts.pendingCount > 0) {
    const icon = problem ? 'cloud-off-outline' : 'cloud-upload';
    return { label: t('sync.pendingCount', { count: counts.pendingCount }), hue: 'yellow', icon };
  }
  if (problem) return { label: t('sync.offline'), hue: 'slate', icon: 'cloud-off-outline' };
  if (!counts || isSyncing) return { label: t('sync.syncing'), hue: 'slate', icon: 'cloud-sync' };
  return { label: t('sync.states.synced'), hue: 'green', icon: 'cloud-check' };
}

export function SyncBadge(): ReactNode {
  const { label, hue, icon } = useSyncSummary();
  const backgroundColor = usePalette().hues[hue].pill;
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate('/sales?syncFilter=unsynced')}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
        <Icon name={icon} color={hue} size={18} />
        <Text variant="pill" color={hue}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  badge: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
