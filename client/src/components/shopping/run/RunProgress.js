import { estimateTotal, getRemainingBudget } from '@thyme-left/domain/shopping';
import { StyleSheet } from 'react-native';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { useSpentBudget } from '../../../hooks/useSpentBudget';
import { formatRoundedMoney } from '../../../utils/shoppingText';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { LinearProgress } from '../../common/LinearProgress';
import { Row } from '../../common/Row';

// The card does not scroll, so it must leave room for the lines.
const MAX_TEXT_SCALE = 1.3;

/** The count left, the running total and a bar, fixed above the lines of a run. */
export function RunProgress({ list, lines }) {
  const { t, format } = useTextContext();
  const spent = useSpentBudget(list);
  const budget = getRemainingBudget(list.budget, spent);
  const checkedLines = lines.filter((line) => line.checked);
  const { total, unpricedCount } = estimateTotal(checkedLines);
  const progressText = t('shopping.run.progress', { checkedCount: checkedLines.length, lineCount: lines.length });
  const isOverBudget = budget !== null && total > budget;
  const totalCaption =
    budget === null || unpricedCount > 0
      ? t('shopping.run.soFar', { count: unpricedCount })
      : t(spent > 0 ? 'shopping.run.ofRemainingBudget' : 'shopping.run.ofBudget', {
          budget: formatRoundedMoney(budget, format),
        });

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column fills>
          <AppText aria-live="polite" variant="heading" maxScale={MAX_TEXT_SCALE}>
            {t('shopping.run.remaining', { count: lines.length - checkedLines.length })}
          </AppText>
          <AppText variant="caption" color="secondaryText" maxScale={MAX_TEXT_SCALE}>
            {progressText}
          </AppText>
        </Column>
        <Column accessible align="flex-end">
          <AppText variant="heading" color={isOverBudget ? 'warning' : 'success'} maxScale={MAX_TEXT_SCALE}>
            {format.formatMoney(total)}
          </AppText>
          <AppText variant="caption" color="secondaryText" maxScale={MAX_TEXT_SCALE}>
            {totalCaption}
          </AppText>
        </Column>
      </Row>
      <LinearProgress progress={checkedLines.length / Math.max(1, lines.length)} label={progressText} height={10} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
