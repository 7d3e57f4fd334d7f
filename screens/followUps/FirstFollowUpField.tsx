import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { SwitchRow } from '../../components/SwitchRow';
import type { FirstFollowUp } from '../../hooks/followUps/useFirstFollowUp';
import { PlanFields, PlanSummary } from './sheets/PlanFields';

export function FirstFollowUpField({ wanted, onWanted, plan, onPlan, appointment }: FirstFollowUp): ReactElement {
  const { t } = useTranslation('followUps');
  return (
    <Panel>
      <SwitchRow label={t('first.label')} value={wanted} onChange={onWanted} />
      {wanted && <PlanSummary plan={plan} appointment={appointment} />}
      {wanted && <PlanFields plan={plan} appointment={appointment} onChange={onPlan} />}
    </Panel>
  );
}
