import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useFollowUpCounts } from '../../hooks/followUps/useFollowUpCounts';
import { FigureTile } from './FigureTile';

export const FollowUpTiles = memo(function FollowUpTiles({ staffId }: { staffId?: string }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { open, openTab } = useAppNavigation();
  const { today, overdue, noNextStep } = useFollowUpCounts(staffId);
  return (
    <Section title={t('common:tabs.FollowUps')}>
      <Row>
        <FigureTile tone="primary" figure={today} label={t('today')} onPress={() => openTab('FollowUps', { list: 'today', staffId })} />
        <FigureTile
          tone="danger"
          figure={overdue}
          label={t('overdue')}
          onPress={() => openTab('FollowUps', { list: 'overdue', staffId })}
        />
        <FigureTile tone="warning" figure={noNextStep} label={t('noNextStep')} onPress={() => open('NoNextStep', { staffId })} />
      </Row>
    </Section>
  );
});
