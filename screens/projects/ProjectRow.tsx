import { memo, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import type { Project } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { joinWithDots } from '../../utils/displayFormats';
import { ProjectPills } from './ProjectPills';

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
