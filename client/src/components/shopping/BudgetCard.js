import { sumPrices } from '@thyme-left/domain/money';
import { StyleSheet } from 'react-native';
import { useTextContext } from '../../hooks/useShoppingLists';
import { formatRoundedMoney } from '../../utils/shoppingText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { LinearProgress } from '../common/LinearProgress';
import { Row } from '../common/Row';

/** Shows totalText, and compares total with a budget, which may be null. note is an optional last line. */
export function BudgetCard({ caption, total, totalText, budget, note, onPress }) {
  const { t, format } = useTextContext();
  const isOver = budget !== null && total > budget;

  function renderBadge() {
    if (budget === null) {
      return <Badge icon="wallet-outline" label={t('shopping.budget.set')} />;
    }
    const amount = formatRoundedMoney(Math.abs(sumPrices([budget, -total])), format);
    return (
      <Badge
        tone={isOver ? 'warning' : 'success'}
        label={t(isOver ? 'shopping.budget.over' : 'shopping.budget.under', { amount })}
      />
    );
  }

  return (
    <Card onPress={onPress}>
      <Column>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
        <Row wraps justify="space-between">
          <AppText variant="title" style={styles.total}>
            {totalText}
          </AppText>
          {renderBadge()}
        </Row>
      </Column>
      {budget !== null && (
        <LinearProgress
          progress={total / budget}
          color={isOver ? 'warningGraphic' : 'accent'}
          label={t('shopping.budget.used')}
        />
      )}
      {note && (
        <AppText variant="caption" color="secondaryText">
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexShrink: 1 },
});
