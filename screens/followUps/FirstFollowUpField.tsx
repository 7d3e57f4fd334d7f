import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { SwitchRow } from '../../components/SwitchRow';
import type { FirstFollowUp } from '../../hooks/followUps/useFirstFollowUp';
import { ChannelChips } from './plan/ChannelChips';
import { PlanSummary } from './plan/PlanSummary';
import { TimeControl } from './plan/TimeControl';

export function FirstFollowUpField({ wanted, onWanted, plan, onPlan, dueTime }: FirstFollowUp): ReactElement {
  const { t } = useTranslation('followUps');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Panel>
      <SwitchRow label={t('first.label')} value={wanted} onChange={onWanted} />
      {wanted && (
        <>
          <TimeControl when={plan.when} dueTime={dueTime} onChange={when => onPlan({ when })} />
          <PlanSummary channel={plan.channel} dueTime={dueTime} fold={{ isOpen, onToggle: () => setIsOpen(!isOpen) }} />
          {isOpen && <ChannelChips label={t('plan.channel')} value={plan.channel} onChange={channel => onPlan({ channel })} />}
        </>
      )}
    </Panel>
  );
}
