import type { ReactNode } from 'react';

import { Stepper } from '@/components/ui/stepper';
import { stepQuantity, type CartLine } from '@/domain/cart';
import { useCartEditor } from '@/hooks/use-cart';
import { useFormatter } from '@/hooks/use-formatter';
import { getLineName } from '@/lib/pack-names';

export function LineStepper({
  line,
  onEdit,
}: {
  line: CartLine;
  onEdit: (lineKey: string) => void;
}): ReactNode {
  const { formatQuantity } = useFormatter();
  const { editCart } = useCartEditor();
  return (
    <Stepper
      itemName={getLineName(line)}
      value={formatQuantity(line.qty)}
      onStep={(unitCount) => editCart((cart) => stepQuantity(cart, line.key, unitCount))}
      onEdit={() => onEdit(line.key)}
    />
  );
}
