import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel, Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { themedStyles } from '../../contexts/appearance';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { PROGRESS_FIGURES, useStaffProgress, type ProgressFigure } from '../../hooks/dashboard/useStaffProgress';
import { SPACE, type Tone } from '../../utils/designTokens';

const TONES: Record<ProgressFigure, Tone> = { done: 'success', today: 'primary', overdue: 'danger', noNextStep: 'warning' };
/** Five columns leave no room for larger text on a small phone. */
const TEXT_LIMIT = { maxFontSizeMultiplier: 1.15 };

/** The owner's view of how each person's day is going. A showroom of one has the tiles above it. */
export const StaffProgressTable = memo(function StaffProgressTable({ staffId }: { staffId?: string }): ReactElement | null {
  const { t } = useTranslation('dashboard', { keyPrefix: 'progress' });
  const styles = useStyles();
  const { open, openTab } = useAppNavigation();
  const everyone = useStaffProgress();
  if (everyone.length < 2) return null;
  const openList = (figure: ProgressFigure, personId: string): void => {
    if (figure === 'noNextStep') open('NoNextStep', { staffId: personId });
    else openTab('FollowUps', figure === 'done' ? { done: true, staffId: personId } : { list: figure, staffId: personId });
  };
  return (
    <Section title={t('title')}>
      <Panel flush>
        <Row aria-hidden gap="none" style={styles.head}>
          <View style={styles.name} />
          {PROGRESS_FIGURES.map(figure => (
            <AppText key={figure} variant="caption" color="muted" centered {...TEXT_LIMIT} style={styles.cell}>
              {t(`heading.${figure}`)}
            </AppText>
          ))}
        </Row>
        {everyone
          .filter(({ person }) => !staffId || person.id === staffId)
          .map(({ person: { id, name }, counts }) => (
            <Row key={id} gap="none" style={styles.line}>
              <AppText variant="label" numberOfLines={2} {...TEXT_LIMIT} style={styles.name}>
                {name}
              </AppText>
              {PROGRESS_FIGURES.map(figure => (
                <Tappable
                  key={figure}
                  aria-label={t(`spoken.${figure}`, { number: counts[figure], name })}
                  onPress={() => openList(figure, id)}
                  style={styles.cell}
                >
                  <AppText
                    variant={counts[figure] ? 'strong' : 'body'}
                    color={counts[figure] ? TONES[figure] : 'muted'}
                    centered
                    {...TEXT_LIMIT}
                  >
                    {counts[figure]}
                  </AppText>
                </Tappable>
              ))}
            </Row>
          ))}
      </Panel>
    </Section>
  );
});

const useStyles = themedStyles(palette => ({
  head: { alignItems: 'flex-end', paddingVertical: SPACE.sm, paddingRight: SPACE.xs },
  line: { paddingRight: SPACE.xs, borderTopWidth: 1, borderTopColor: palette.divider },
  name: { flex: 1, minWidth: 0, paddingLeft: SPACE.ms },
  cell: { width: '18%', justifyContent: 'center' },
}));
