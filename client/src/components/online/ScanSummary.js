import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useScanWarning } from '../../hooks/useScanWarning';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { ProductCredit } from './ProductCredit';

const LABEL_FIELDS = ['allergens', 'traces'];

/** Tells the user of the item form what a scan found. scan is the result of actions.online.lookUpBarcode. */
export function ScanSummary({ scan: { status, draft, product } }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const warning = useScanWarning(draft);

  function describeLabelField(field) {
    const allergens = formatList(product[field].map((id) => t(`foods.allergens.${id}`))).toLowerCase();
    return t(`online.scan.${field}`, { allergens });
  }

  const labelSentences = LABEL_FIELDS.filter((field) => product?.[field].length > 0).map(describeLabelField);

  return (
    <>
      {warning && <Notice tone="danger" message={warning} />}
      <Card style={[styles.card, product && styles.creditedCard]}>
        <Row>
          <Icon name="barcode-outline" size={20} color="primary" />
          <AppText variant="label" maxScale={1.5} style={styles.barcode}>
            {t('online.scan.barcode', { barcode: draft.barcode })}
          </AppText>
        </Row>
        <AppText variant="caption">{[t(`online.scan.statuses.${status}`), ...labelSentences].join(' ')}</AppText>
        {product && <ProductCredit />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  // The credit's touch target supplies the bottom padding.
  creditedCard: { paddingBottom: SPACE.xs },
  barcode: { flex: 1 },
});
