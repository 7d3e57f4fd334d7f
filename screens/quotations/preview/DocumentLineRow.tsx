import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { Column, Row } from '../../../components/Stack';
import type { QuotationLine } from '../../../domain/records';
import { joinWithDots } from '../../../utils/displayFormats';
import { documentLine, type MoneyFormat, type Visibility } from '../../../utils/quotationDocument';
import { ServerImage } from '../../products/ServerImage';
import { PartyText } from './PartyText';

interface DocumentLineRowProps extends Visibility {
  quotationLine: QuotationLine;
  money: MoneyFormat;
}

/** Formats its own line, so that a long quotation formats only those in view. */
export const DocumentLineRow = memo(function DocumentLineRow({ quotationLine, money, ...visibility }: DocumentLineRowProps): ReactElement {
  const line = documentLine(quotationLine, visibility, money);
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
