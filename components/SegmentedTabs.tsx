import type { ReactElement } from 'react';
import { themedStyles } from '../contexts/appearance';
import { RADIUS, SPACE } from '../utils/designTokens';
import { AppText } from './AppText';
import { Row } from './Stack';
import { cardStyle } from './styles/cardStyle';
import { Tappable } from './Tappable';

interface SegmentedTabsProps<Value> {
  label: string;
  tabs: readonly { value: Value; label: string; count: number; alarming?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({ label, tabs, value, onChange }: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={label} gap="none" style={styles.bar}>
      {tabs.map(tab => {
        const chosen = tab.value === value;
        const countColor = tab.alarming && tab.count ? 'danger' : 'muted';
        return (
          <Tappable
            key={tab.value}
            role="tab"
            aria-label={`${tab.label} ${tab.count}`}
            aria-selected={chosen}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <AppText variant="label" color={chosen ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
              {tab.label}
            </AppText>
            <AppText variant="label" color={chosen ? 'onPrimary' : countColor} maxFontSizeMultiplier={1.4}>
              {tab.count}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { alignItems: 'stretch', ...cardStyle(palette) },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.row - 1,
  },
  chosen: { backgroundColor: palette.primary },
}));
