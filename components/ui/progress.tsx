import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Row } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

export function Progress({ label, completedShare }: { label: string; completedShare: number }): ReactNode {
  return (
    <>
      <Row>
        <Spinner aria-hidden />
        <Text variant="label">{label}</Text>
      </Row>
      <View>
        <ProgressBar aria-label={label} animatedValue={completedShare} />
      </View>
    </>
  );
}
