import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { LinkRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { computeCartTotals, type CartDraft } from '@/domain/cart';
import { useCartSelection } from '@/hooks/use-cart';
import { useLocalizer } from '@/hooks/use-formatter';
import { useParkedCarts } from '@/hooks/use-parked-carts';
import { joinDetails } from '@/lib/format';
import { summarizeLines } from '@/lib/sale-rows';
import { hideMessage } from '@/providers/messages';
import { useWorkspace } from '@/providers/store-provider';

export function ParkCartButton({ onParked }: { onParked?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { swapCart } = useParkedCarts();
  const isEmpty = useCartSelection((cart) => cart.lines.length === 0);

  function parkCart(): void {
    swapCart(null);
    onParked?.();
  }

  return (
    <Button isFlexible variant="outlined" label={t('till.park')} isDisabled={isEmpty} onPress={parkCart} />
  );
}

/** Shows nothing until a cart is parked. */
export function ParkedCartsButton(): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const { store } = useWorkspace();
  const { parkedDrafts, swapCart } = useParkedCarts();
  const [isOpen, setIsOpen] = useState(false);
  if (parkedDrafts.length === 0) return null;

  function resumeCart(draft: CartDraft): void {
    setIsOpen(false);
    hideMessage();
    swapCart(draft);
  }

  const label = t('till.parkedCount', { count: parkedDrafts.length });
  return (
    <>
      <Chip label={label} isSelected={false} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {parkedDrafts.map((draft) => (
            <LinkRow
              key={draft.saleId}
              badge={{ icon: 'pause', hue: 'yellow' }}
              title={joinDetails([
                formatMoney(computeCartTotals(draft.cart, store).total),
                draft.cart.customerName,
              ])}
              detail={summarizeLines(draft.cart.lines, localizer)}
              onPress={() => resumeCart(draft)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
