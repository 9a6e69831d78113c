import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark } from '@/components/shell/brand-mark';
import { Column } from '@/components/ui/layout';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';

export function StartupScreen({ error, retry }: { error: Error | null; retry: () => void }): ReactNode {
  return (
    <Screen>
      <Column isFlexible style={styles.centered}>
        <BrandMark size={96} />
        <QueryFallback query={{ data: undefined, error, retry }} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
