import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/shell/brand-mark';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { screenStyles } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useSettingsUpdate } from '@/hooks/use-settings-update';
import { useLanguage } from '@/providers/language-provider';
import { usePalette } from '@/providers/palette-provider';

const CARD_OVERLAP = 40;
/** Keeps the submit button visible under the last field. */
const FIELD_CLEARANCE = 100;

type AccountFrameProps = { headline: string; sentence: string; children: ReactNode };

export function AccountFrame({ headline, sentence, children }: AccountFrameProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const updateSettings = useSettingsUpdate();
  const otherLanguage = useLanguage() === 'fr' ? 'en' : 'fr';
  return (
    <Column isFlexible style={{ paddingTop: insets.top, backgroundColor: palette.actionTint }}>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: palette.page }}
      >
        <View style={{ backgroundColor: palette.actionTint }}>
          <Column gap="sm" style={[screenStyles.readableWidth, styles.header]}>
            <Row style={styles.topRow}>
              <Row style={[styles.brandPill, { backgroundColor: palette.card }]}>
                <BrandMark size={28} />
                <Text variant="overline" color="blue">
                  {t('common.appName')}
                </Text>
              </Row>
              <Button
                variant="plain"
                icon="web"
                label={t(`common.languages.${otherLanguage}`)}
                onPress={() => updateSettings({ language: otherLanguage })}
              />
            </Row>
            <Text variant="headline" role="heading">
              {headline}
            </Text>
            <Text color="secondaryText">{sentence}</Text>
          </Column>
        </View>
        <View style={[screenStyles.readableWidth, styles.body, { marginBottom: insets.bottom }]}>
          <Card>{children}</Card>
        </View>
      </KeyboardAwareScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingTop: SPACING.md, paddingBottom: CARD_OVERLAP + SPACING.lg },
  topRow: { justifyContent: 'space-between', marginRight: -SPACING.md },
  brandPill: {
    borderRadius: RADIUS.pill,
    paddingVertical: 6,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
  body: { marginTop: -CARD_OVERLAP, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
