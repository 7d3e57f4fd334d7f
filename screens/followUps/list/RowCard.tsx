import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cardStyle } from '../../../components/styles/cardStyle';
import { themedStyles } from '../../../contexts/appearance';

interface RowCardProps {
  selected?: boolean;
  children: ReactNode;
}

export function RowCard({ selected, children }: RowCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="follow-up-row" style={[styles.card, selected && styles.selected]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: cardStyle(palette),
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
