import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { steady } from '../../../components/steady';
import { DAY_CHIPS, type FollowUpPlan, type When } from '../../../domain/followUps/proposals';
import { CHANNELS, type Channel } from '../../../domain/vocabulary';
import type { ExplainedAppointment } from '../../../hooks/followUps/useAppointment';
import { channelName, planText } from '../../../utils/followUpText';
import { CHANNEL_ICONS } from '../channelIcons';

const WHEN_CHIPS = ['hour', 'tomorrow', 'threeDays', 'week', 'pick'] as const;
type WhenChip = (typeof WHEN_CHIPS)[number];

function chipOf(when: When): WhenChip | undefined {
  if (when.kind !== 'days') return when.kind === 'hour' ? 'hour' : 'pick';
  return WHEN_CHIPS.find(chip => chip !== 'hour' && chip !== 'pick' && DAY_CHIPS[chip] === when.days);
}

const pickedAt = (at: Date): When => ({ kind: 'picked', at: at.toISOString() });

export function whenOf(chip: Exclude<WhenChip, 'pick'>): When {
  return chip === 'hour' ? { kind: 'hour' } : { kind: 'days', days: DAY_CHIPS[chip] };
}

export function DateTimeFields({ at, onChange }: { at: Date; onChange: (when: When) => void }): ReactElement {
  const { t } = useTranslation('followUps');
  const change = (picked: Date): void => onChange(pickedAt(picked));
  return (
    <Row top>
      <DateTimeField label={t('when.date')} mode="date" value={at} earliest={new Date()} onChange={change} />
      <DateTimeField label={t('when.time')} mode="time" value={at} onChange={change} />
    </Row>
  );
}

interface ChipsProps<Value> {
  label: string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export const ChannelChips = steady('onChange', function ChannelChips(props: ChipsProps<Channel>): ReactElement {
  const options = CHANNELS.map(channel => ({ value: channel, label: channelName(channel), icon: CHANNEL_ICONS[channel] }));
  return <ChipGroup hideLabel grow square options={options} {...props} />;
});

const WhenChips = steady('onChange', function WhenChips(props: ChipsProps<WhenChip>): ReactElement {
  const { t } = useTranslation('followUps');
  return <ChipGroup hideLabel grow options={WHEN_CHIPS.map(chip => ({ value: chip, label: t(`when.${chip}`) }))} {...props} />;
});

interface PlanProps {
  plan: FollowUpPlan;
  appointment: ExplainedAppointment;
}

/** When and how: the same chips wherever a follow-up is planned. */
export function PlanFields({ plan, appointment, onChange }: PlanProps & { onChange: (plan: FollowUpPlan) => void }): ReactElement {
  const { t } = useTranslation('followUps');
  const setWhen = (when: When): void => onChange({ ...plan, when });
  return (
    <Column gap="ms">
      <WhenChips
        label={t('when.label')}
        value={appointment.broughtForward ? undefined : chipOf(plan.when)}
        onChange={chip => setWhen(chip === 'pick' ? pickedAt(appointment.at) : whenOf(chip))}
      />
      {plan.when.kind === 'picked' && <DateTimeFields at={appointment.at} onChange={setWhen} />}
      <ChannelChips label={t('plan.channel')} value={plan.channel} onChange={channel => onChange({ ...plan, channel })} />
    </Column>
  );
}

/** Spells out what will be saved. */
export function PlanSummary({ plan, appointment: { at, remarks, isPast } }: PlanProps): ReactElement {
  const { t } = useTranslation('followUps');
  return (
    <Row top aria-live="polite">
      <Icon name="event" color={isPast ? 'danger' : 'primary'} />
      <Column fill gap="none">
        <AppText variant="strong">{planText({ channel: plan.channel, dueAt: at.toISOString() })}</AppText>
        {(isPast ? [t('when.past')] : remarks).map(remark => (
          <AppText key={remark} variant="detail" color={isPast ? 'danger' : 'warning'} numberOfLines={3}>
            {remark}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}
