import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-screen';
import { NumberField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import type { LineState, RequestedLine } from '@/domain/returns';
import { quantitySchema } from '@/domain/schemas';
import { useForm } from '@/hooks/use-form';
import { useLocalizer, useNumberCodecs } from '@/hooks/use-formatter';
import { getLineName } from '@/lib/pack-names';

function ReturnQuantitySheet({
  state,
  qty,
  onSave,
  onClose,
}: {
  state: LineState;
  qty: Quantity;
  onSave: (qty: Quantity) => void;
  onClose: () => void;
}): ReactNode {
  const { t, formatQuantity } = useLocalizer();
  const { quantity } = useNumberCodecs();
  const maxQty = state.sold.qty - state.returned.qty;
  const form = useForm({
    initialValues: { qty: quantity.formatValue(qty || maxQty) },
    schema: z.object({
      qty: quantity.parseWith(
        quantitySchema.max(maxQty, t('payments.atMost', { amount: formatQuantity(maxQty) })),
      ),
    }),
    onSubmit(values) {
      onClose();
      onSave(values.qty);
    },
  });
  return (
    <FormSheet title={getLineName(state.line)} form={form} submitLabel={t('common.apply')} onClose={onClose}>
      <NumberField name="qty" label={t('common.quantity')} autoFocus onSubmitEditing={form.submit} />
    </FormSheet>
  );
}

type ReturnLineRowProps = {
  state: LineState;
  request: RequestedLine;
  onChange: (request: RequestedLine) => void;
};

export function ReturnLineRow({ state, request, onChange }: ReturnLineRowProps): ReactNode {
  const { t, formatQuantity } = useLocalizer();
  const [isEditing, setIsEditing] = useState(false);
  const name = getLineName(state.line);
  const maxQty = state.sold.qty - state.returned.qty;
  const setQuantity = (qty: Quantity): void =>
    onChange({ ...request, qty: Math.max(0, Math.min(maxQty, qty)) });
  return (
    <Card style={styles.row}>
      <Row>
        <Column isFlexible>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="hint" color="secondaryText">
            {t('returns.upTo', { quantity: formatQuantity(maxQty) })}
          </Text>
        </Column>
        <Stepper
          itemName={name}
          value={formatQuantity(request.qty)}
          onStep={(unitCount) => setQuantity(request.qty + unitCount * ONE_UNIT)}
          onEdit={() => setIsEditing(true)}
        />
      </Row>
      {request.qty > 0 && state.line.productId !== null && (
        <SwitchRow
          label={t('returns.restock')}
          value={request.isRestocked}
          onChange={(isRestocked) => onChange({ ...request, isRestocked })}
        />
      )}
      {isEditing && (
        <ReturnQuantitySheet
          state={state}
          qty={request.qty}
          onSave={setQuantity}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACING.sm } });
