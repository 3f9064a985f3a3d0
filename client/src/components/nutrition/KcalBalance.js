import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';

/** The calories that are left of goal, or above it. variant is that of the headline. */
export function KcalBalance({ total, goal, variant }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isKnown = total.amount !== null;
  const hasKcalLeft = isKnown && total.amount <= goal;
  const balanceText = t(hasKcalLeft ? 'nutrition.rings.left' : 'nutrition.rings.over', {
    amount: formatNumber(Math.abs(goal - total.amount)),
  });

  return (
    <Column>
      <AppText variant={variant} maxScale={1.5}>
        {isKnown ? balanceText : t('nutrition.nutrients.kcal')}
      </AppText>
      <AppText variant="caption" color="secondaryText" maxScale={1.6}>
        {t(hasKcalLeft ? 'nutrition.rings.ofGoal' : 'nutrition.rings.goal', { goal: formatNumber(goal) })}
      </AppText>
    </Column>
  );
}
