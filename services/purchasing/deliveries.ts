import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import type { Money } from '@/domain/money';
import type { DayRange } from '@/domain/periods';
import type { Delivery, DeliveryLine } from '@/domain/records/delivery';
import type { Timestamp } from '@/domain/time';
import { deliveries, deliveryCancellations } from '@/lib/database/schema/purchasing';
import { FIRST_ROW, type Page } from '@/lib/database/search';
import { runInTransaction, type StoreContext } from '@/services/context';
import { listProductLabels } from '@/services/products/product-queries';
import { commitChanges, type ChangeDraft } from '@/services/records/commit-changes';
import { commitDocument } from '@/services/stock/commit-document';
import { discardLineDraft, listDraftLines } from '@/services/stock/draft-lines';
import { selectMemberName } from '@/services/store/members';
import { issueTimestamp } from '@/services/store/store-time';
import { assertMayRead, getStore } from '@/services/store/workspace';

/** A whole delivery. `id` is the id of its first part. */
export type DeliverySummary = Pick<
  Delivery,
  'id' | 'supplierId' | 'supplierName' | 'receivedAt' | 'businessDay'
> & {
  total: Money;
  lineCount: number;
  authorName: string;
  cancelledAt: Timestamp | null;
  cancellationReason: string | null;
  cancelledByName: string;
};

export type DeliveryDetail = DeliverySummary & { lines: (DeliveryLine & { name: string })[] };

export type ReversalRequest = { reason: string; backdatedProductIds: string[] };

function sumOverParts(expression: SQL): SQL<number> {
  return sql`(SELECT sum(${expression}) FROM deliveries part WHERE part.documentId = deliveries.id)`;
}

async function selectSummaries(
  context: StoreContext,
  condition: SQL | undefined,
  page: Page,
): Promise<DeliverySummary[]> {
  await assertMayRead(context, 'purchasing');
  const { id, supplierId, supplierName, receivedAt, businessDay } = deliveries;
  return context.database.orm
    .select({
      id,
      supplierId,
      supplierName,
      receivedAt,
      businessDay,
      total: sumOverParts(sql`part.total`),
      lineCount: sumOverParts(sql`json_array_length(part.lines)`),
      authorName: selectMemberName(deliveries.createdBy),
      cancelledAt: deliveryCancellations.createdAt,
      cancellationReason: deliveryCancellations.reason,
      cancelledByName: selectMemberName(deliveryCancellations.createdBy),
    })
    .from(deliveries)
    .leftJoin(deliveryCancellations, eq(deliveryCancellations.id, id))
    .where(and(eq(id, deliveries.documentId), condition))
    .orderBy(desc(receivedAt))
    .limit(page.limit)
    .offset(page.offset);
}

function listParts(context: StoreContext, documentId: string): Promise<Delivery[]> {
  return context.database.orm
    .select()
    .from(deliveries)
    .where(eq(deliveries.documentId, documentId))
    .orderBy(deliveries.createdAt);
}

export function listDeliveries(
  context: StoreContext,
  { supplierId, range }: { supplierId?: string; range?: DayRange },
  page: Page,
): Promise<DeliverySummary[]> {
  const condition = and(
    supplierId ? eq(deliveries.supplierId, supplierId) : undefined,
    range && between(deliveries.businessDay, range.firstDay, range.lastDay),
  );
  return selectSummaries(context, condition, page);
}

/** Takes the id of any part. */
export async function findDelivery(context: StoreContext, partId: string): Promise<DeliveryDetail | null> {
  const documentId = sql`(SELECT documentId FROM deliveries WHERE id = ${partId})`;
  const [summary] = await selectSummaries(context, eq(deliveries.id, documentId), FIRST_ROW);
  if (!summary) return null;
  const lines = (await listParts(context, summary.id)).flatMap((part) => part.lines);
  const labels = indexById(
    await listProductLabels(
      context,
      lines.map((line) => line.productId),
    ),
  );
  return {
    ...summary,
    lines: lines.map((line) => ({ ...line, name: labels.get(line.productId)?.name ?? '' })),
  };
}

/** Turns the member's draft into a delivery and returns its id. */
export function receiveDelivery(
  outerContext: StoreContext,
  header: { supplierId: string; receivedAt: Timestamp | null },
): Promise<string> {
  return runInTransaction(outerContext, async (context) => {
    const { currency } = await getStore(context);
    const fields = {
      supplierId: header.supplierId,
      receivedAt: header.receivedAt ?? (await issueTimestamp(context)),
      currency,
    };
    const lines = (await listDraftLines(context, 'delivery')).map(({ productId, qty, unitCost, pack }) => ({
      productId,
      pack: pack ?? undefined,
      qty,
      unitCost,
    }));
    await discardLineDraft(context, 'delivery');
    return commitDocument(context, lines, (part) => ({
      kind: 'receive_delivery',
      data: { ...part, ...fields },
    }));
  });
}

export async function cancelDelivery(
  context: StoreContext,
  documentId: string,
  request: ReversalRequest,
): Promise<void> {
  const backdatedIds = new Set(request.backdatedProductIds);
  const drafts = (await listParts(context, documentId)).map((part): ChangeDraft => {
    const backdatedProductIds = part.lines.map((line) => line.productId).filter((id) => backdatedIds.has(id));
    return {
      kind: 'cancel_delivery',
      data: { deliveryId: part.id, reason: request.reason, backdatedProductIds },
    };
  });
  await commitChanges(context, drafts);
}
