import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Panel } from '../../components/Panel';
import { Tappable } from '../../components/Tappable';
import { isOwner } from '../../domain/access';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { SPACE } from '../../utils/designTokens';

interface StaffFilterProps {
  value: string | undefined;
  onChange: (staffId: string | undefined) => void;
}

/** An owner's switch between all staff and one person. It fits among a Page's `actions`. */
export function StaffFilter({ value, onChange }: StaffFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const staff = useLocalRecords(localRecords => localRecords.staff);
  if (!useLocalRecords(({ me }) => isOwner(me))) return null;
  const name = staff.get(value ?? '')?.name ?? t('staff.all');
  const choices = [{ id: undefined, name: t('staff.all'), active: true }, ...staff.values()];
  return (
    <>
      <Tappable aria-label={t('staff.filter', { name })} onPress={() => setChoosing(true)} style={styles.button}>
        <AppText variant="label" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {name}
        </AppText>
        <Icon name="arrow-drop-down" color="primary" />
      </Tappable>
      <BottomSheet visible={choosing} title={t('staff.choose')} onClose={() => setChoosing(false)}>
        <Panel flush>
          {choices.map(person => (
            <ListRow
              flat
              key={person.id ?? ''}
              title={person.name}
              subtitle={person.active ? undefined : t('staff.inactive')}
              leading={person.id ? <Avatar name={person.name} /> : <Avatar icon="groups" />}
              trailing={person.id === value && <Icon name="check" color="primary" />}
              onPress={() => {
                setChoosing(false);
                onChange(person.id);
              }}
            />
          ))}
        </Panel>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', maxWidth: 132, paddingLeft: SPACE.xs },
  name: { flexShrink: 1 },
});
