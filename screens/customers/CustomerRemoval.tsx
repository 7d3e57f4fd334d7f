import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { Column, Row } from '../../components/Stack';
import type { Customer } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { useLocalRecordsReader } from '../../hooks/records/useLocalRecords';
import { useSave } from '../../hooks/records/useUserData';
import { confirm, showToast } from '../../stores/feedback';
import { showDayAndTime } from '../../utils/displayFormats';

/** Archive, restore and delete. */
export function CustomerRemoval({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { back } = useAppNavigation();
  const { offerToCancel } = useFollowUpSheets();
  const { run, failure } = useAsyncAction();
  const save = useSave();
  const readLocalRecords = useLocalRecordsReader();
  const { id, name, archived, hasQuotations } = customer;

  const toggleArchived = async (): Promise<void> => {
    await save([{ kind: 'customers', action: 'patch', id, body: { archived: !archived } }]);
    showToast({ message: t(archived ? 'archive.restored' : 'archive.done', { name }) });
    if (!archived) offerToCancel({ customerId: id });
  };

  const whatGoesAlong = (): string => {
    const { projects, followUps } = readLocalRecords();
    const names = projects.all.filter(project => project.customerId === id).map(project => `“${project.name}”`);
    const times = followUps.all.filter(each => each.customerId === id && each.status === 'pending').map(each => each.dueAt);
    const lines = [
      names.length && t('remove.projects', { count: names.length, names: names.join(', ') }),
      times.length && t('remove.followUps', { count: times.length, times: times.sort().map(showDayAndTime).join('; ') }),
      customer.lastContactAt && t('remove.history'),
      t('remove.final'),
    ];
    return lines.filter(Boolean).join(' ');
  };

  const remove = async (): Promise<void> => {
    if (hasQuotations) {
      const question = { title: t('remove.blockedTitle', { name }), message: t('remove.blocked'), confirmLabel: t('archive.action') };
      return (await confirm(question)) ? toggleArchived() : undefined;
    }
    const question = { title: t('remove.title', { name }), message: whatGoesAlong(), confirmLabel: t('common:delete'), destructive: true };
    if (!(await confirm(question))) return;
    await save([{ kind: 'customers', action: 'delete', id }]);
    back();
    showToast({ message: t('remove.done', { name }) });
  };

  return (
    <Column>
      <Banner tone="danger" message={failure} />
      <Row wrap>
        <ActionButton
          grow
          variant="outlined"
          icon={archived ? 'unarchive' : 'archive'}
          label={t(archived ? 'archive.restore' : 'archive.action')}
          onPress={() => run(toggleArchived)}
        />
        {!(archived && hasQuotations) && (
          <ActionButton grow variant="danger" icon="delete-outline" label={t('common:delete')} onPress={() => run(remove)} />
        )}
      </Row>
    </Column>
  );
}
