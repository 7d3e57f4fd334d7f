import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormText } from '../../components/forms/FormFields';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { isOwner } from '../../domain/access';
import { changedFields } from '../../domain/recordChanges';
import type { User } from '../../domain/records';
import { userPatch } from '../../domain/requests/accountRequests';
import { useApi } from '../../hooks/api/useApi';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useCloseGuard } from '../../hooks/forms/useLeaveGuard';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { fieldNames } from '../../locales/en/validation';
import { confirm, showToast } from '../../stores/feedback';
import { RoleField } from './RoleField';

const memberForm = userPatch.pick({ name: true, role: true }).required();

interface EditMemberSheetProps {
  member: User;
  /** Without it, only the name is offered. */
  withRole?: boolean;
  onClose: () => void;
}

export function EditMemberSheet({ member, withRole, onClose }: EditMemberSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const api = useApi();
  const { openTab } = useAppNavigation();
  const isMe = useLocalRecords(({ me }) => me.id === member.id);
  const [seen] = useState(member);
  const form = useForm({ resolver: zodResolver(memberForm), defaultValues: { name: seen.name, role: seen.role } });
  const { isDirty } = form.formState;
  const { submit, busy, failure } = useFormSubmit(form, async values => {
    const changes = changedFields(seen, values);
    const stepsDown = isMe && isOwner(seen) && !isOwner(values);
    const question = { title: t('stepDown.question'), message: t('stepDown.message'), confirmLabel: t('stepDown.action') };
    if (stepsDown && !(await confirm({ ...question, destructive: true }))) return;
    if (Object.keys(changes).length) {
      await api('PATCH', withRole ? `/users/${seen.id}` : '/me', changes);
      showToast({ message: t('edit.done') });
    }
    onClose();
    // The team's screens are for owners.
    if (stepsDown) openTab('More');
  });
  const close = useCloseGuard(isDirty, onClose);
  return (
    <BottomSheet
      title={t(withRole ? 'edit.action' : 'edit.ownName')}
      subtitle={seen.email}
      onClose={close}
      footer={<ActionButton label={t('common:save')} busy={busy} onPress={submit} />}
    >
      <FormText control={form.control} name="name" label={fieldNames.name} autoCapitalize="words" onSubmitEditing={submit} />
      {withRole && <RoleField control={form.control} name="role" />}
      <Banner tone="danger" message={failure} />
    </BottomSheet>
  );
}
