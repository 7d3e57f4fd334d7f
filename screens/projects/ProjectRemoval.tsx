import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Stack';
import { isActiveProject } from '../../domain/inquiry';
import type { Project } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { useLocalAction } from '../../hooks/forms/useAsyncAction';
import { useLocalRecordsReader } from '../../hooks/records/useLocalRecords';
import { useSave } from '../../hooks/records/useUserData';
import { confirm, showToast } from '../../stores/feedback';

/** A project with quotations is kept, so the way out offered for it is Lost. */
export function ProjectRemoval({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const { back } = useAppNavigation();
  const { offerToCancel } = useFollowUpSheets();
  const { run, failure } = useLocalAction();
  const save = useSave();
  const readLocalRecords = useLocalRecordsReader();
  const { id, name } = project;

  const offerToLose = async (): Promise<void> => {
    if (!isActiveProject(project)) return showToast({ message: t('remove.blocked') });
    const question = { title: t('remove.blockedTitle', { name }), message: t('remove.blocked'), confirmLabel: t('remove.markLost') };
    if (!(await confirm(question))) return;
    await save([{ kind: 'projects', action: 'patch', id, body: { status: 'lost' } }]);
    await offerToCancel({ projectId: id });
  };

  const remove = async (): Promise<void> => {
    if (readLocalRecords().quotations.all.some(quotation => quotation.projectId === id)) return offerToLose();
    const question = { title: t('remove.title', { name }), message: t('remove.message'), confirmLabel: t('common:delete') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await save([{ kind: 'projects', action: 'delete', id }]);
    back();
    showToast({ message: t('remove.done', { name }) });
  };

  return (
    <Column>
      <Banner tone="danger" message={failure} />
      <ActionButton variant="danger" icon="delete-outline" label={t('remove.action')} onPress={() => run(remove)} />
    </Column>
  );
}
