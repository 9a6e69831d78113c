import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBadge } from '@/components/sync/sync-badge';
import { Column, Row } from '@/components/ui/layout';
import { screenStyles } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/palette-provider';
import { useWorkspace } from '@/providers/store-provider';

const CARD_OVERLAP = 44;

/** The orange banner. The first child overlaps its lower edge. */
export function HomeFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { store, member } = useWorkspace();
  const [firstName] = member.displayName.split(' ');
  return (
    <Column isFlexible style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: palette.banner }}>
      <ScrollView style={{ backgroundColor: palette.page }}>
        <View style={[styles.banner, { backgroundColor: palette.banner }]}>
          <View style={[styles.disc, { backgroundColor: palette.bannerDisc }]} />
          <View style={[screenStyles.readableWidth, styles.bannerContent]}>
            <Row>
              <Column isFlexible>
                <Text variant="overline" color="onBanner" numberOfLines={2}>
                  {store.name}
                </Text>
              </Column>
              <SyncBadge />
            </Row>
            <Text variant="display" color="onBanner" role="heading" numberOfLines={1}>
              {t('home.greeting', { name: firstName })}
            </Text>
          </View>
        </View>
        <View style={[screenStyles.readableWidth, screenStyles.content, styles.content]}>{children}</View>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', paddingBottom: CARD_OVERLAP },
  bannerContent: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  disc: { position: 'absolute', top: -90, right: -60, width: 230, height: 230, borderRadius: RADIUS.pill },
  content: { marginTop: -CARD_OVERLAP },
});
