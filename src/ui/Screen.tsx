import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/i18n';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { CONTENT_WIDTHS, SPACING } from './theme/tokens';

interface ScreenProps {
  children: ReactNode;
  title?: string;
  /** Shows a back button. */
  onBack?: () => void;
  headerActions?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** The tab bar already keeps a tab's content clear of the home indicator. */
  isTab?: boolean;
  /** False for content that has its own scrolling list. */
  scrollable?: boolean;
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
  isTab,
  scrollable = true,
  width = 'narrow',
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: CONTENT_WIDTHS[width] }];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" testID={testID} style={[styles.fill, safeArea]}>
        {title !== undefined && (
          <View style={[column, styles.header, onBack && styles.headerWithBack]}>
            {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
            <Text
              role="heading"
              preset={onBack ? 'title' : 'display'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={styles.fill}
            >
              {title}
            </Text>
            {headerActions}
          </View>
        )}
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fixedContent]}>{children}</View>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.lg },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  headerWithBack: { paddingLeft: SPACING.xs },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  fixedContent: { flex: 1, gap: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
}));
