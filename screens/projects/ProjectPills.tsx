import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, UnsentPill } from '../../components/StatusPill';
import type { Project } from '../../domain/records';
import type { ProjectStatus } from '../../domain/vocabulary';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import type { Tone } from '../../utils/designTokens';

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
