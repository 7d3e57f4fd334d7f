import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Stack';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { CONTACT_RESULTS, type ContactResult } from '../../../domain/vocabulary';
import { OutcomeTile } from './OutcomeTile';

interface OutcomeTilesProps {
  value: ContactResult | null;
  /** A tap on the chosen one gives null. */
  onChange: (result: ContactResult | null) => void;
}

export function OutcomeTiles({ value, onChange }: OutcomeTilesProps): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const toggle = useLatestCallback((result: ContactResult) => onChange(result === value ? null : result));
  return (
    <Row wrap role="radiogroup" aria-label={t('completion.outcome')} style={styles.tiles}>
      {CONTACT_RESULTS.map(result => (
        <OutcomeTile key={result} result={result} label={t(`common:result.${result}`)} chosen={result === value} onPress={toggle} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });
