import { useFormikContext } from 'formik';
import { Children, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';

export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="md" style={styles.pair}>
      {Children.map(children, (child) => child && <Column isFlexible>{child}</Column>)}
    </Row>
  );
}

type CollapsibleFieldsProps = { title: string; fieldNames: string[]; children: ReactNode };

/** Rarely used fields. They unfold by themselves when one of `fieldNames` is refused. */
export function CollapsibleFields({ title, fieldNames, children }: CollapsibleFieldsProps): ReactNode {
  const { errors, submitCount } = useFormikContext();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && submitCount > 0 && fieldNames.some((name) => name in errors)) setIsExpanded(true);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Text variant="strong" color="action">
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

/** The error of the last submission that belongs to no field. */
export function FormError(): ReactNode {
  const status: unknown = useFormikContext().status;
  return typeof status === 'string' && <Notice hue="red" text={status} />;
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
  },
});
