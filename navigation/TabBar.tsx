import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { themedStyles } from '../contexts/appearance';
import { useDueLists } from '../hooks/useFollowUpCounts';
import { RADIUS, READABLE, SPACE, TAB_BAR_HEIGHT } from '../utils/designTokens';
import { TAB_ROOTS, type TabRoot } from '../utils/screenParams';

const ICONS: Record<TabRoot, IconName> = {
  Dashboard: 'dashboard',
  Customers: 'people',
  Quotations: 'request-quote',
  FollowUps: 'event-available',
  More: 'more-horiz',
};
const LARGEST_BADGE = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, overdue } = useDueLists();
  const due = today.length + overdue.length;
  const press = (index: number): void => {
    const route = state.routes[index];
    if (!route) return;
    // On the tab in view, this event takes its stack back to the first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  };
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label={t('tabs.label')} style={styles.tabs}>
        {TAB_ROOTS.map((name, index) => {
          const color = index === state.index ? 'primary' : 'muted';
          const count = name === 'FollowUps' ? due : 0;
          const tab = t(`tabs.${name}`);
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={index === state.index}
              aria-label={count ? t('tabWithCount', { tab, count }) : tab}
              onPress={() => press(index)}
              style={styles.tab}
            >
              <View style={[styles.icon, index === state.index && styles.chosenIcon]}>
                <Icon name={ICONS[name]} color={color} />
              </View>
              <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
                {tab}
              </AppText>
              {count > 0 && (
                <View style={styles.badge}>
                  <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.15}>
                    {count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : count}
                  </AppText>
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.surface },
  tabs: { ...READABLE, flexDirection: 'row', height: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { paddingHorizontal: SPACE.md, paddingVertical: 3, borderRadius: RADIUS.round },
  chosenIcon: { backgroundColor: palette.primaryTint },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: 3,
    left: '56%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: palette.danger,
  },
}));
