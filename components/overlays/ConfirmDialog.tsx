import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../contexts/appearance';
import { useFeedback } from '../../stores/feedback';
import { RADIUS, SPACE } from '../../utils/designTokens';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Backdrop } from '../internal/Backdrop';
import { LayerTitle } from '../internal/LayerTitle';
import { Column, Row } from '../Stack';
import { Layer } from './Layer';

/** Draws the question that `confirm` is waiting on. */
export const ConfirmDialog = memo(function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useFeedback(state => state.questions[0]);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <Layer onClose={decline}>
      <View style={styles.frame}>
        <Backdrop onPress={decline} />
        <Column role="alertdialog" aria-modal aria-label={question.title} gap="md" onAccessibilityEscape={decline} style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
            <LayerTitle title={question.title} />
            {!!question.message && <AppText color="muted">{question.message}</AppText>}
          </ScrollView>
          <Row wrap>
            <ActionButton grow variant="outlined" label={question.cancelLabel ?? t('cancel')} onPress={decline} />
            <ActionButton
              grow
              variant={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => question.answer(true)}
            />
          </Row>
        </Column>
      </View>
    </Layer>
  );
});

const useStyles = themedStyles(palette => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    padding: 20,
    borderRadius: RADIUS.panel,
    backgroundColor: palette.surface,
  },
  text: { gap: SPACE.sm },
}));
