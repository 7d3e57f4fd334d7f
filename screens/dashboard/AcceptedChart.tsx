import { format, parseISO } from 'date-fns';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/AppText';
import { themedStyles, usePalette } from '../../contexts/appearance';
import type { DashboardAnswer } from '../../domain/answers';
import { useAmountFormat } from '../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { TYPE } from '../../utils/designTokens';
import { gridStep, SECTIONS, shortNumber } from './chartScale';

const [PLOT_HEIGHT, LABELS_HEIGHT, AXIS_WIDTH, MARGIN] = [140, 36, 44, 16];

export const AcceptedChart = memo(function AcceptedChart({ months }: { months: DashboardAnswer['acceptedByMonth'] }): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const palette = usePalette();
  const showAmount = useAmountFormat();
  const country = useLocalRecords(({ business }) => business.country);
  const [width, setWidth] = useState(0);
  const points = months.map(({ month, value }) => ({
    value: Number(value),
    label: format(parseISO(month), 'MMM'),
    hideDataPoint: !Number(value),
  }));
  const highest = Math.max(...points.map(point => point.value));
  const step = gridStep(highest);
  const spoken = months.map(({ month, value }) => `${format(parseISO(month), 'MMMM')} ${showAmount(value)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('chart')}: ${spoken}`}
      style={styles.frame}
      // A tab that is out of view measures as zero.
      onLayout={({ nativeEvent }) => setWidth(last => nativeEvent.layout.width || last)}
    >
      {!highest && (
        <AppText variant="detail" color="muted" centered style={styles.note}>
          {t('chartEmpty')}
        </AppText>
      )}
      {width > 0 && (
        <LineChart
          data={points}
          width={width - AXIS_WIDTH}
          height={PLOT_HEIGHT}
          initialSpacing={MARGIN}
          endSpacing={0}
          spacing={(width - AXIS_WIDTH - 2 * MARGIN) / Math.max(1, points.length - 1)}
          disableScroll
          maxValue={step * SECTIONS}
          noOfSections={SECTIONS}
          yAxisLabelTexts={Array.from({ length: SECTIONS + 1 }, (_, line) => shortNumber(line * step, country))}
          hideYAxisText={!highest}
          hideRules={!highest}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisThickness={0}
          yAxisTextStyle={styles.axis}
          xAxisLabelTextStyle={styles.axis}
          xAxisColor={palette.outline}
          rulesType="solid"
          rulesColor={palette.divider}
          color={palette.primary}
          dataPointsColor={palette.primary}
          dataPointsRadius={4}
          thickness={2.5}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  frame: { height: PLOT_HEIGHT + LABELS_HEIGHT, pointerEvents: 'none' },
  note: { position: 'absolute', top: PLOT_HEIGHT / 2, width: '100%' },
  axis: { fontSize: TYPE.caption.fontSize, color: palette.muted },
}));
