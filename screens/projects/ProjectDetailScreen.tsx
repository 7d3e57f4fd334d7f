import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { RecordGone } from '../shared/RecordGone';
import { ProjectDetails } from './ProjectDetails';

export function ProjectDetailScreen(): ReactElement {
  const { t } = useTranslation('projects');
  const { id } = useScreenParams('ProjectDetail');
  const project = useLocalRecords(localRecords => localRecords.projects.get(id));
  return project ? <ProjectDetails project={project} /> : <RecordGone title={t('one')} message={t('gone')} />;
}
