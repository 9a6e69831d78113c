import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RefundSheet } from '@/components/sales/refund-sheet';
import { ReturnLineRow } from '@/components/sales/return-line-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { VirtualList } from '@/components/ui/paged-list';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { computeReturn, listLineStates, sumReturns, type RequestedLine } from '@/domain/returns';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { findSaleWithReturns, type SaleWithReturns } from '@/services/sales/returns';

function ReturnForm({ sale }: { sale: SaleWithReturns }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const [requestsByIndex, setRequestsByIndex] = useState<Record<number, RequestedLine>>({});
  const [isRefunding, setIsRefunding] = useState(false);
  const rows = listLineStates(sale, sale.returns)
    .map((state, lineIndex) => ({
      state,
      request: requestsByIndex[lineIndex] ?? { lineIndex, qty: 0, isRestocked: true },
    }))
    .filter(({ state }) => sale.status === 'completed' && state.returned.qty < state.sold.qty);
  const lines = rows.map(({ request }) => request).filter(({ qty }) => qty > 0);
  const amount = sumReturns([computeReturn(sale, sale.returns, lines)]);
  const saveRequest = (request: RequestedLine): void =>
    setRequestsByIndex({ ...requestsByIndex, [request.lineIndex]: request });
  return (
    <Screen
      title={t('returns.numbered', { number: sale.number })}
      footer={
        <>
          <ValueRow
            label={t('returns.refund')}
            value={formatMoney(amount)}
            variant="display"
            color="amountDue"
          />
          <Button
            label={t('common.continue')}
            isDisabled={lines.length === 0}
            onPress={() => setIsRefunding(true)}
          />
        </>
      }
    >
      <VirtualList
        items={rows}
        getKey={({ request }) => String(request.lineIndex)}
        renderItem={(row) => <ReturnLineRow {...row} onChange={saveRequest} />}
        header={<Text color="secondaryText">{t('returns.hint')}</Text>}
        placeholder={<EmptyState icon="keyboard-return" text={t('returns.nothingLeft')} />}
      />
      {isRefunding && (
        <RefundSheet sale={sale} lines={lines} amount={amount} onClose={() => setIsRefunding(false)} />
      )}
    </Screen>
  );
}

export function CreateReturnScreen(): ReactNode {
  const { t } = useTranslation();
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  return (
    <RecordScreen title={t('returns.title')} query={useStoreQuery(findSaleWithReturns, saleId)}>
      {(sale) => <ReturnForm sale={sale} />}
    </RecordScreen>
  );
}
