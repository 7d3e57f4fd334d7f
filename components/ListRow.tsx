import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../contexts/appearance';
import { SPACE } from '../utils/designTokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { cardStyle } from './styles/cardStyle';
import { Tappable } from './Tappable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An Avatar or a picture. */
  leading?: ReactNode;
  /** A figure or a pill; a chevron when left out of a row that can be tapped. Never a button. */
  trailing?: ReactNode;
  /** Pills, under the subtitle. */
  pills?: ReactNode;
  onPress?: () => void;
  /** No card of its own, for use in a `flush` Panel or a sheet. */
  flat?: boolean;
}

export function ListRow({ title, subtitle, leading, trailing, pills, onPress, flat }: ListRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, !flat && styles.card];
  const content = (
    <>
      {leading}
      <Column fill gap="none">
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {!!pills && (
          <Row wrap gap="xs" style={styles.pills}>
            {pills}
          </Row>
        )}
      </Column>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms, padding: SPACE.ms },
  card: cardStyle(palette),
  pills: { marginTop: SPACE.xs },
  trailing: { alignItems: 'flex-end', gap: SPACE.xs, maxWidth: '50%' },
}));
