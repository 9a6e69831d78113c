import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { navigateBack } from '@/hooks/navigation';
import { usePalette } from '@/providers/palette-provider';

/** Keeps a focused field's error text visible too. */
const FIELD_CLEARANCE = 56;

export type ScreenProps = {
  /** Shows the title bar with its back button. A tab has none. */
  title?: string;
  titleAction?: ReactNode;
  /** The content of the action bar, which stays above the keyboard. */
  footer?: ReactNode;
  isFullWidth?: boolean;
  /** Wraps the children in a padded scroll view. A screen that holds a list scrolls through that list. */
  isScrollable?: boolean;
  children: ReactNode;
};

function TitleBar({ title, action }: { title: string; action: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={[styles.titleBar, { borderColor: usePalette().outline }]}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigateBack} />
      <Column isFlexible>
        <Text variant="barTitle" role="heading" isCentered numberOfLines={1}>
          {title}
        </Text>
      </Column>
      <View style={styles.titleAction}>{action}</View>
    </Row>
  );
}

export function Screen({
  title,
  titleAction,
  footer,
  isFullWidth,
  isScrollable,
  children,
}: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const widthStyle = isFullWidth ? undefined : screenStyles.readableWidth;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };

  return (
    <Column isFlexible style={[insetStyle, { backgroundColor: palette.page }]}>
      {title !== undefined && <TitleBar title={title} action={titleAction} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          <View style={[widthStyle, screenStyles.content]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <Column isFlexible style={widthStyle}>
          {children}
        </Column>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.actionBar,
              { backgroundColor: palette.card, borderColor: palette.outline, paddingBottom: bottomInset },
            ]}
          >
            <Column gap="sm" style={[widthStyle, styles.actionBarContent]}>
              {footer}
            </Column>
          </View>
        </KeyboardStickyView>
      ) : null}
    </Column>
  );
}

export const screenStyles = StyleSheet.create({
  readableWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

const styles = StyleSheet.create({
  titleBar: { paddingHorizontal: SPACING.xs, borderBottomWidth: 1 },
  titleAction: { minWidth: MIN_TOUCH_SIZE },
  actionBar: { borderTopWidth: 1 },
  actionBarContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
