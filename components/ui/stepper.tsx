import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Amount, useFittingVariant } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';

const HEADING_DIGIT_COUNT = 4;

type StepperProps = {
  itemName: string;
  value: string;
  onStep: (unitCount: 1 | -1) => void;
  onEdit: () => void;
};

export function Stepper({ itemName, value, onStep, onEdit }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.stepper, { backgroundColor: usePalette().hues.blue.pill }]}>
      <IconButton icon="minus" label={t('common.decrease', { name: itemName })} onPress={() => onStep(-1)} />
      <Touchable
        aria-label={t('common.editQuantity', { name: itemName, value })}
        onPress={onEdit}
        style={styles.value}
      >
        <Amount variant={useFittingVariant(value, HEADING_DIGIT_COUNT)}>{value}</Amount>
      </Touchable>
      <IconButton icon="plus" label={t('common.increase', { name: itemName })} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: RADIUS.control },
  value: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
