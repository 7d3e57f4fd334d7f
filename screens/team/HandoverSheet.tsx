import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { StaffMember } from '../../domain/records';
import { useApi } from '../../hooks/api/useApi';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { showToast } from '../../stores/feedback';

export type HandoverReason = 'deactivate' | 'handover';

interface HandoverSheetProps {
  reason: HandoverReason;
  member: StaffMember;
  workload: string | null;
  /** Who could take over. The first is proposed. */
  candidates: StaffMember[];
  onClose: () => void;
}

export function HandoverSheet({ reason, member, workload, candidates, onClose }: HandoverSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const api = useApi();
  const { run, busy, failure } = useAsyncAction();
  const [handoverTo, setHandoverTo] = useState(candidates[0]?.id);
  const names = { name: member.name, receiver: candidates.find(({ id }) => id === handoverTo)?.name ?? '' };
  const confirm = async (): Promise<void> => {
    if (reason === 'deactivate') await api('PATCH', `/users/${member.id}`, { active: false, handoverTo });
    else await api('POST', `/users/${member.id}/handover`, { handoverTo });
    showToast({ message: t(`${reason}.done`, names) });
    onClose();
  };
  const variant = reason === 'deactivate' ? 'danger' : 'primary';
  return (
    <BottomSheet
      title={t(`${reason}.title`, names)}
      subtitle={workload ?? t('workload.none')}
      onClose={onClose}
      footer={<ActionButton variant={variant} label={t(`${reason}.confirm`)} busy={busy} onPress={() => run(confirm)} />}
    >
      <AppText color="muted">{t(`${reason}.message`)}</AppText>
      <ChipGroup
        label={t('takesOver')}
        options={candidates.map(({ id, name }) => ({ value: id, label: name }))}
        value={handoverTo}
        onChange={setHandoverTo}
      />
      <Banner tone="danger" message={failure} />
    </BottomSheet>
  );
}
