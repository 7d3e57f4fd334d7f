import type { ReactElement } from 'react';
import { get, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { useTints } from '../../components/styles/tints';
import { RADIUS, SPACE } from '../../utils/designTokens';
import { asTyped } from '../../utils/typedFields';
import { calculation, type CalculationForm } from './calculation';

const FIGURES = ['sqft', 'sqm', 'tiles', 'boxes'] as const;

/** Follows every keystroke, so only this redraws while someone types. */
export function TileResult({ control }: Pick<CalculationForm, 'control'>): ReactElement {
  const { t } = useTranslation('calculator');
  const typed = useWatch({ control });
  const { data, error } = calculation.safeParse(typed);
  const mistake = error?.issues.find(({ path }) => get(typed, path.join('.')));
  return (
    <Row wrap gap="xs" role="status" aria-label={t('result')} style={[styles.result, useTints().primary]}>
      {data ? (
        FIGURES.map(figure => {
          const [label, value] = [t(`figures.${figure}`), asTyped(String(data.count[figure]))];
          return (
            <View key={figure} accessible role="group" aria-label={t('figure', { label, value })} style={styles.figure}>
              <AppText variant="title" color={figure === 'boxes' ? 'primary' : 'text'} maxFontSizeMultiplier={1.5}>
                {value}
              </AppText>
              <AppText variant="caption" color="muted">
                {label}
              </AppText>
            </View>
          );
        })
      ) : (
        <AppText variant="detail" centered style={styles.waiting}>
          {mistake?.message ?? t('waiting')}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  result: { minHeight: 60, alignContent: 'center', padding: SPACE.sm, borderRadius: RADIUS.row },
  figure: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACE.xs },
  waiting: { flex: 1 },
});
