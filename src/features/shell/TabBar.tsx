import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Folder from 'lucide-react-native/icons/folder';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { t } from '../../i18n/i18n';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useIsShortScreen } from '../../ui/theme/screenSize';
import { createStylesHook } from '../../ui/theme/theme';
import { CONTENT_WIDTHS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

export const TABS = [
  { routeName: 'index', labelKey: 'library', icon: Route },
  { routeName: 'words', labelKey: 'words', icon: Folder },
  { routeName: 'records', labelKey: 'records', icon: ChartColumn },
  { routeName: 'settings', labelKey: 'settings', icon: Settings },
] as const;

/** Unlike the default tab bar, this one grows with the learner's text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isShort = useIsShortScreen();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isShort && styles.shortTab]}
            >
              <View
                style={[
                  styles.iconArea,
                  isShort && styles.shortIconArea,
                  isSelected && styles.selectedIconArea,
                ]}
              >
                <Icon icon={icon} color={color} />
              </View>
              <Text preset="caption" color={color} centered maxFontSizeMultiplier={1.25}>
                {t(`common.tabs.${labelKey}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tabs: { width: '100%', maxWidth: CONTENT_WIDTHS.narrow, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  shortTab: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  iconArea: { paddingHorizontal: SPACING.lg, paddingVertical: 3, borderRadius: RADII.md },
  shortIconArea: { paddingHorizontal: 6 },
  selectedIconArea: { backgroundColor: colors.primaryTint },
}));
