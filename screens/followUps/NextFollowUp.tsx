import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Panel';
import { useDueLists } from '../../hooks/followUps/useFollowUpCounts';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { FollowUpRow } from './list/FollowUpRow';

/** The user's own next follow-up, with its buttons. Draws nothing when they have none. */
export function NextFollowUp(): ReactElement | null {
  const { t } = useTranslation('followUps');
  const { today, overdue, upcoming } = useDueLists(useLocalRecords(({ me }) => me.id));
  const next = today[0] ?? overdue[0] ?? upcoming[0];
  if (!next) return null;
  return (
    <Section title={t('next')}>
      <FollowUpRow showsDay key={next.id} followUp={next} />
    </Section>
  );
}
