import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Panel';
import { LIMITS } from '../../domain/limits';
import type { ProjectArea } from '../../domain/records';
import { fieldNames, problems } from '../../locales/en/validation';
import { newId } from '../../utils/newId';
import { AreaRow } from './AreaRow';
import { AreaSheet } from './AreaSheet';

/** Areas are held as stored, and only the one in the sheet is ever turned into text and back. */
export function AreasField({ value, onChange }: { value: ProjectArea[]; onChange: (areas: ProjectArea[]) => void }): ReactElement {
  const { t } = useTranslation('projects');
  const [editing, setEditing] = useState<ProjectArea | 'new' | null>(null);
  const area = editing && editing !== 'new' ? editing : undefined;
  const finish = (areas: ProjectArea[]): void => {
    onChange(areas);
    setEditing(null);
  };
  const keep = (fields: Omit<ProjectArea, 'id'>): void =>
    finish(area ? value.map(each => (each.id === area.id ? { ...each, ...fields } : each)) : [...value, { id: newId(), ...fields }]);
  return (
    <Section title={fieldNames.areas}>
      {value.map(each => (
        <AreaRow key={each.id} area={each} icon="edit" onPress={setEditing} />
      ))}
      {value.length < LIMITS.projectAreas ? (
        <ActionButton variant="tonal" icon="add" label={t('areas.add')} onPress={() => setEditing('new')} />
      ) : (
        <Banner message={problems.tooMany(fieldNames.areas, LIMITS.projectAreas)} />
      )}
      {editing && (
        <AreaSheet
          area={area}
          onDone={keep}
          onRemove={() => finish(value.filter(({ id }) => id !== area?.id))}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
