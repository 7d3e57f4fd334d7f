import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cardStyle } from '../../../components/styles/cardStyle';
import { themedStyles } from '../../../contexts/appearance';
import type { FollowUp } from '../../../domain/records';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';

interface RowCardProps {
  followUp: FollowUp;
  selected?: boolean;
  children: ReactNode;
}

/** Fades as soon as its follow-up is finished or moved. The list takes it away a frame later. */
export function RowCard({ followUp: { id, dueAt }, selected, children }: RowCardProps): ReactElement {
  const styles = useStyles();
  const leaving = useLocalRecords(({ followUps }) => followUps.get(id)?.status !== 'pending' || followUps.get(id)?.dueAt !== dueAt);
  return (
    <View testID="follow-up-row" aria-hidden={leaving} style={[styles.card, selected && styles.selected, leaving && styles.leaving]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: cardStyle(palette),
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  leaving: { opacity: 0.4, pointerEvents: 'none' },
}));
