import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { themedStyles } from '../contexts/appearance';
import { useDueLists } from '../hooks/followUps/useFollowUpCounts';
import { RADIUS, READABLE, SPACE, TAB_BAR_HEIGHT } from '../utils/designTokens';
import { TAB_ROOTS, type TabRoot } from '../utils/screenParams/screens';

const ICONS: Record<TabRoot, IconName> = {
  Dashboard: 'dashboard',
  Customers: 'people',
  Quotations: 'request-quote',
  FollowUps: 'event-available',
  More: 'more-horiz',
};
const LARGEST_BADGE = 99;

interface TabProps {
  name: TabRoot;
  routeKey: string;
  inView: boolean;
  navigation: BottomTabBarProps['navigation'];
  count?: number;
}

const Tab = memo(function Tab({ name, routeKey, inView, navigation, count = 0 }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = inView ? 'primary' : 'muted';
  const tab = t(`tabs.${name}`);
  const press = (): void => {
    // On the tab in view, this event takes its stack back to the first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!inView) navigation.navigate(`${name}Tab`);
  };
  return (
    <Tappable
      role="tab"
      aria-selected={inView}
      aria-label={count ? t('tabWithCount', { tab, count }) : tab}
      onPress={press}
      style={styles.tab}
    >
      <View style={[styles.icon, inView && styles.chosenIcon]}>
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
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, overdue } = useDueLists();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label={t('tabs.label')} style={styles.tabs}>
        {TAB_ROOTS.map((name, index) => (
          <Tab
            key={name}
            name={name}
            routeKey={state.routes[index]?.key ?? ''}
            inView={index === state.index}
            navigation={navigation}
            count={name === 'FollowUps' ? today.length + overdue.length : 0}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.surface },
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
