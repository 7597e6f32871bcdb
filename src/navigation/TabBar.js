import { View } from 'react-native';

import { AppIcon, AppText, PressableSurface } from '../components/ui';
import { useSidePadding } from '../hooks/useSidePadding';
import { createStylesHook, radii, spacing } from '../theme';

const MAX_BADGE_COUNT = 99;

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const sidePadding = useSidePadding();
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, sidePadding, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon, badgeCount } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <PressableSurface
            key={route.key}
            role="tab"
            aria-label={badgeCount > 0 ? `${title} ${badgeCount}` : title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}>
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <AppIcon name={icon} color={color} size={24} />
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <AppText
                    variant="caption"
                    color="surface"
                    maxFontSizeMultiplier={1}
                    style={styles.label}>
                    {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}>
              {title}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: -2,
    left: 32,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
  label: { fontSize: 11 },
}));
