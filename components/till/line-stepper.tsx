import type { ReactNode } from 'react';

import { Stepper } from '@/components/ui/stepper';
import { stepQuantity } from '@/domain/cart';
import type { SaleLine } from '@/domain/records/sale';
import { useCartEditor } from '@/hooks/use-cart';
import { useFormatter } from '@/hooks/use-formatter';

export function LineStepper({
  line,
  onEdit,
}: {
  line: SaleLine;
  onEdit: (productId: string) => void;
}): ReactNode {
  const { formatQuantity } = useFormatter();
  const { editCart } = useCartEditor();
  return (
    <Stepper
      itemName={line.nameSnapshot}
      value={formatQuantity(line.qty)}
      onStep={(unitCount) => editCart((cart) => stepQuantity(cart, line.productId, unitCount))}
      onEdit={() => onEdit(line.productId)}
    />
  );
}
