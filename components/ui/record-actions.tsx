import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-action';
import { useDeletion } from '@/hooks/use-deletion';

type RecordActionsProps = {
  record: { name: string; archived: boolean };
  /** Null hides Edit. */
  editHref: Href | null;
  canDelete?: boolean;
  /** Says what happens to a record that has history. */
  deletionMessage: string;
  onDelete: () => Promise<void>;
  onRestore: () => Promise<void>;
};

/** The action bar of a record that can be edited, deleted and, once archived, restored. */
export function RecordActions({
  record,
  editHref,
  canDelete = true,
  deletionMessage,
  onDelete,
  onRestore,
}: RecordActionsProps): ReactNode {
  const { t } = useTranslation();
  const restoration = useAction(onRestore);
  const confirmDeletion = useDeletion(
    t('common.deleteTitle', { name: record.name }),
    deletionMessage,
    onDelete,
  );
  return (
    <Row>
      {canDelete && record.archived && (
        <Button isFlexible variant="outlined" label={t('common.restore')} onPress={restoration.run} />
      )}
      {canDelete && !record.archived && (
        <Button
          isFlexible
          variant="outlined"
          isDestructive
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
      )}
      {editHref && <Button isFlexible label={t('common.edit')} onPress={() => router.push(editHref)} />}
    </Row>
  );
}
