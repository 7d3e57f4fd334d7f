import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { SPACE } from '../../utils/designTokens';
import { joinWithDots } from '../../utils/displayFormats';
import { EditMemberSheet } from '../team/EditMemberSheet';

/** Who is signed in. */
export function AccountCard(): ReactElement {
  const { t } = useTranslation(['common', 'team']);
  const me = useLocalRecords(localRecords => localRecords.me);
  const businessName = useLocalRecords(({ business }) => business.name);
  const [editing, setEditing] = useState(false);
  return (
    <Panel flush>
      <Row gap="none" style={styles.row}>
        <Column fill>
          <ListRow flat leading={<Avatar name={me.name} />} title={me.name} subtitle={joinWithDots(t(`role.${me.role}`), businessName)} />
        </Column>
        <IconButton icon="edit" color="muted" label={t('team:edit.ownName')} onPress={() => setEditing(true)} />
      </Row>
      {editing && <EditMemberSheet member={me} onClose={() => setEditing(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACE.xs } });
