import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/i18n';
import { IconButton } from './IconButton';
import { FooterHeightContext } from './systemKeyboard/contexts';
import {
  FormScrollView,
  KeyboardSafeView,
  useSystemKeyboardHeight,
} from './systemKeyboard/keyboardAvoidance';
import { Text } from './Text';
import { useIsShortScreen } from './theme/screenSize';
import { createStylesHook } from './theme/theme';
import { CONTENT_WIDTHS, SPACING } from './theme/tokens';

/** The height above the system keyboard that the header, two fields and the footer need. */
const MIN_HEIGHT_WITH_FOOTER = 380;

interface ScreenProps {
  children: ReactNode;
  title?: string;
  /** Shows a back button. */
  onBack?: () => void;
  headerActions?: ReactNode;
  /** Stays at the bottom while the content scrolls. On a short screen it is one row. */
  footer?: ReactNode;
  /** Shown above the footer, for the result of its action. */
  footerNotice?: ReactNode;
  /** The tab bar already keeps a tab's content clear of the home indicator. */
  isTab?: boolean;
  /** False for content that has its own scrolling list. */
  scrollable?: boolean;
  /** Lets a hardware keyboard scroll content that has no controls. */
  isScrollViewFocusable?: boolean;
  width?: keyof typeof CONTENT_WIDTHS;
  testID?: string;
}

/** The frame of a screen: safe areas, header, a centred column of content, and a footer. */
export function Screen({
  children,
  title,
  onBack,
  headerActions,
  footer,
  footerNotice,
  isTab,
  scrollable = true,
  isScrollViewFocusable,
  width = 'narrow',
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortScreen();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useSystemKeyboardHeight();
  const [footerHeight, setFooterHeight] = useState(0);
  const isKeyboardVisible = keyboardHeight > 0;
  const isFooterCollapsed =
    isKeyboardVisible && windowHeight - keyboardHeight < MIN_HEIGHT_WITH_FOOTER;
  const column = [styles.column, { maxWidth: CONTENT_WIDTHS[width] }];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab || isKeyboardVisible ? 0 : insets.bottom,
  };

  return (
    <KeyboardSafeView style={styles.screen}>
      <View role="main" testID={testID} style={[styles.fill, safeArea]}>
        {title !== undefined && (
          <View style={[column, styles.header, onBack && styles.headerWithBack]}>
            {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
            <Text
              role="heading"
              preset={onBack ? 'title' : 'display'}
              numberOfLines={2}
              maxFontSizeMultiplier={onBack ? 1.3 : 1.1}
              style={styles.title}
            >
              {title}
            </Text>
            {headerActions}
          </View>
        )}
        <FooterHeightContext value={footerHeight}>
          {scrollable ? (
            <FormScrollView
              tabIndex={isScrollViewFocusable ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.scrollContent]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[column, styles.fixedContent]}>{children}</View>
          )}
        </FooterHeightContext>
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {!!footerNotice && <View style={[column, styles.footerNotice]}>{footerNotice}</View>}
          {footer !== undefined && (
            <View
              testID="footer"
              style={[
                column,
                styles.footer,
                isShort && styles.footerRow,
                isFooterCollapsed && styles.collapsed,
              ]}
            >
              {footer}
            </View>
          )}
        </View>
      </View>
    </KeyboardSafeView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.lg },
  header: {
    minHeight: 64,
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: 0 },
  headerWithBack: { paddingLeft: SPACING.xs },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  fixedContent: { flex: 1, gap: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  footerNotice: { paddingTop: SPACING.sm },
  // The footer stays mounted, because it can hold the dialog that opened the keyboard.
  collapsed: { height: 0, paddingTop: 0, paddingBottom: 0, overflow: 'hidden' },
  footerRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.sm },
}));
