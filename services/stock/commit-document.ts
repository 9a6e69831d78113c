import { splitIntoChunks } from '@/domain/collections';
import { LIMITS } from '@/domain/limits';
import { FieldError } from '@/lib/field-error';
import { generateId } from '@/lib/random';
import type { StoreContext } from '@/services/context';
import { commitChanges, type ChangeDraft } from '@/services/records/commit-changes';

/** Commits `lines` as one change per part and returns the document's id. */
export async function commitDocument<Line>(
  context: StoreContext,
  lines: Line[],
  buildPart: (part: { documentId: string; lines: Line[] }) => ChangeDraft,
): Promise<string> {
  if (lines.length === 0) throw new FieldError('lines', 'no_lines');
  const documentId = generateId(context);
  const drafts = splitIntoChunks(lines, LIMITS.partLineCount).map((partLines, index) => ({
    ...buildPart({ documentId, lines: partLines }),
    id: index === 0 ? documentId : generateId(context),
  }));
  await commitChanges(context, drafts);
  return documentId;
}
