import { MONTHS_PER_YEAR } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLAN_PRICES } from '../../constants/plus';
import { RADII, SPACE } from '../../constants/theme';
import { usePlanPrice } from '../../hooks/usePlanPrice';
import { createStylesHook } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { CheckCircle } from '../common/CheckCircle';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

const YEARLY_SAVING_PERCENT = Math.floor(100 * (1 - PLAN_PRICES.yearly / (PLAN_PRICES.monthly * MONTHS_PER_YEAR)));

export function PlanOption({ plan, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const price = usePlanPrice(plan);

  function selectPlan() {
    playSelectionHaptic();
    onSelect(plan);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={selectPlan}
      style={[styles.option, isSelected && styles.selected]}
    >
      <CheckCircle isChecked={isSelected} />
      <Row wraps gap="xs" justify="space-between" style={styles.content}>
        <Column style={styles.texts}>
          <AppText variant="caption" color="secondaryText">
            {t(`account.plans.${plan}.name`)}
          </AppText>
          <AppText variant="row">{price}</AppText>
        </Column>
        {plan === 'yearly' && (
          <View>
            <Badge tone="warning" label={t('account.paywall.saving', { percent: YEARLY_SAVING_PERCENT })} />
          </View>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 10,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.recipeCard,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.successFill },
  content: { flex: 1 },
  texts: { flexShrink: 1 },
}));
