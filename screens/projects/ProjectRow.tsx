import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { StatusPill, UnsentPill } from '../../components/StatusPill';
import type { Project } from '../../domain/records';
import type { ProjectStatus } from '../../domain/vocabulary';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import type { Tone } from '../../utils/designTokens';
import { joinWithDots } from '../../utils/displayFormats';

const TONES: Record<ProjectStatus, Tone> = {
  inquiry: 'muted',
  measured: 'primary',
  quoted: 'primary',
  negotiating: 'primary',
  won: 'success',
  lost: 'danger',
};

export function ProjectPills({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const unsent = useLocalRecords(localRecords => localRecords.unsentIds.has(project.id));
  return (
    <>
      <StatusPill tone={TONES[project.status]} label={t(`projectStatus.${project.status}`)} />
      {unsent && <UnsentPill />}
    </>
  );
}

export const ProjectRow = memo(function ProjectRow({ project, withCustomer }: { project: Project; withCustomer?: boolean }): ReactElement {
  const { open } = useAppNavigation();
  const customerName = useLocalRecords(localRecords => withCustomer && localRecords.customers.get(project.customerId)?.name);
  return (
    <ListRow
      title={project.name}
      subtitle={joinWithDots(customerName, project.siteAddress)}
      leading={<Avatar icon="home-work" />}
      pills={<ProjectPills project={project} />}
      onPress={() => open('ProjectDetail', { id: project.id })}
    />
  );
});
