import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import type { ProjectArea } from '../../domain/records';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { joinWithDots } from '../../utils/displayFormats';
import { showArea, showSides } from '../../utils/measurement';

interface AreaRowProps {
  area: ProjectArea;
  /** What a tap does. */
  icon: IconName;
  onPress: (area: ProjectArea) => void;
}

export const AreaRow = memo(function AreaRow({ area, icon, onPress }: AreaRowProps): ReactElement {
  const { t } = useTranslation('projects');
  const unit = useLocalRecords(localRecords => localRecords.business.defaultUnit);
  return (
    <ListRow
      title={area.label}
      subtitle={joinWithDots(t(`surface.${area.surface}`), showSides(area, unit))}
      trailing={
        <Row style={styles.figure}>
          <AppText variant="label" style={styles.text}>
            {showArea(area.areaSqm, unit)}
          </AppText>
          <Icon name={icon} color="primary" />
        </Row>
      }
      onPress={() => onPress(area)}
    />
  );
});

const styles = StyleSheet.create({ figure: { maxWidth: '100%' }, text: { flexShrink: 1, textAlign: 'right' } });
