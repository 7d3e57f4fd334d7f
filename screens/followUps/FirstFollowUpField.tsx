import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { SwitchRow } from '../../components/SwitchRow';
import type { FirstFollowUp } from '../../hooks/useFirstFollowUp';
import { StepFields, StepSummary } from './StepFields';

export function FirstFollowUpField({ wanted, onWanted, step, onStep, appointment }: FirstFollowUp): ReactElement {
  const { t } = useTranslation('followUps');
  return (
    <Panel>
      <SwitchRow label={t('first.label')} value={wanted} onChange={onWanted} />
      {wanted && <StepSummary step={step} appointment={appointment} />}
      {wanted && <StepFields step={step} appointment={appointment} onChange={onStep} />}
    </Panel>
  );
}
