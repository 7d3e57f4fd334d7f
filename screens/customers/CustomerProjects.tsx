import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Panel';
import { newestFirst } from '../../domain/listFilters';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { ProjectRow } from '../projects/ProjectRow';

export function CustomerProjects({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation('customers');
  const { open } = useAppNavigation();
  const all = useLocalRecords(localRecords => localRecords.projects);
  const projects = useMemo(() => all.all.filter(project => project.customerId === customerId).sort(newestFirst), [all, customerId]);
  return (
    <Section
      title={t('projects.title')}
      action={
        <ActionButton small variant="tonal" icon="add" label={t('projects.add')} onPress={() => open('ProjectForm', { customerId })} />
      }
    >
      {projects.map(project => (
        <ProjectRow key={project.id} project={project} />
      ))}
      {!projects.length && (
        <AppText variant="detail" color="muted">
          {t('projects.none')}
        </AppText>
      )}
    </Section>
  );
}
