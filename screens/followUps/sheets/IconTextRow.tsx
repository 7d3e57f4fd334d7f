import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { SPACE } from '../../../utils/designTokens';

interface IconTextRowProps {
  icon: IconName;
  text: string;
  /** A chevron, unless given. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function IconTextRow({ icon, text, trailing, onPress }: IconTextRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} size={20} />
      <AppText variant="detail" style={styles.text}>
        {text}
      </AppText>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  if (!onPress) return <Row style={styles.line}>{content}</Row>;
  return (
    <Tappable onPress={onPress} style={styles.line}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.ms },
  text: { flex: 1 },
});
