import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { Column, Row } from '../../../components/Stack';
import { joinWithDots } from '../../../utils/displayFormats';
import type { DocumentLine } from '../../../utils/quotationDocument';
import { ServerImage } from '../../products/ServerImage';
import { PartyText } from './PartyText';

export const DocumentLineRow = memo(function DocumentLineRow({ line }: { line: DocumentLine }): ReactElement {
  return (
    <Panel>
      <Row top gap="ms">
        {!!line.imageUrl && <ServerImage url={line.imageUrl} size={56} />}
        <Column fill>
          <PartyText party={{ name: line.title, details: line.details }} />
        </Column>
      </Row>
      <Row wrap>
        <AppText variant="detail" style={styles.quantity}>
          {`${joinWithDots(line.boxes, line.contents)}\n${line.rate} ${line.rateBasis}`}
        </AppText>
        <AppText variant="strong">{line.amount}</AppText>
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({ quantity: { flexGrow: 1, flexShrink: 1 } });
