import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { themedStyles } from '../../contexts/appearance';
import { RADIUS, SPACE } from '../../utils/designTokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { LayerTitle } from './LayerTitle';

interface SheetHeadProps {
  title: string;
  subtitle?: string;
  drag: PanGesture;
  onClose: () => void;
}

export const SheetHead = memo(function SheetHead({ title, subtitle, drag, onClose }: SheetHeadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <View style={styles.grip} />
        <Row top style={styles.head}>
          <Column fill gap="none" style={styles.titles}>
            <LayerTitle title={title} numberOfLines={2} maxFontSizeMultiplier={1.5} />
            {!!subtitle && (
              <AppText variant="detail" color="muted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </Column>
          <IconButton icon="close" color="muted" label={t('close')} onPress={onClose} />
        </Row>
      </View>
    </GestureDetector>
  );
});

const useStyles = themedStyles(palette => ({
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 6,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
    opacity: 0.5,
  },
  head: { padding: SPACE.sm, paddingTop: 0, paddingLeft: SPACE.md },
  titles: { paddingTop: SPACE.sm },
}));
