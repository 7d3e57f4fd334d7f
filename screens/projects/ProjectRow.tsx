import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { StatusPill, UnsentPill } from '../../components/StatusPill';
import type { Project } from '../../domain/records';
import type { ProjectStatus } from '../../domain/vocabulary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useShowroom } from '../../hooks/useShowroom';
import type { Tone } from '../../utils/designTokens';
import { dotted } from '../../utils/displayFormats';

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
  const unsent = useShowroom(showroom => showroom.unsentIds.has(project.id));
  return (
    <>
      <StatusPill tone={TONES[project.status]} label={t(`projectStatus.${project.status}`)} />
      {unsent && <UnsentPill />}
    </>
  );
}

export const ProjectRow = memo(function ProjectRow({ project, withCustomer }: { project: Project; withCustomer?: boolean }): ReactElement {
  const { open } = useAppNavigation();
  const customerName = useShowroom(showroom => withCustomer && showroom.customers.get(project.customerId)?.name);
  return (
    <ListRow
      title={project.name}
      subtitle={dotted(customerName, project.siteAddress)}
      leading={<Avatar icon="home-work" />}
      pills={<ProjectPills project={project} />}
      onPress={() => open('ProjectDetail', { id: project.id })}
    />
  );
});
