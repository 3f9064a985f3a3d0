import { useTranslation } from 'react-i18next';
import { useHasFullNutrition } from '../../hooks/useNutrition';
import { useNutritionText } from '../../hooks/useNutritionText';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { TONE_BY_MACRO } from '../recipes/macroTones';

const REGULAR_METRICS = { size: 64, strokeWidth: 7, iconSize: 20, figureVariant: 'label', nameVariant: 'label' };
const COMPACT_METRICS = { size: 44, strokeWidth: 5, iconSize: 15, figureVariant: 'micro', nameVariant: 'caption' };

/** The total of one macro against its goal. Without Plus, it shows a lock and no figure. */
export function GramRing({ macro, total, goal, isCompact = false }) {
  const { t } = useTranslation();
  const { describeTotal, formatNutrient, formatTotal } = useNutritionText();
  const isUnlocked = useHasFullNutrition();
  const { size, strokeWidth, iconSize, figureVariant, nameVariant } = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const name = t(`nutrition.nutrients.${macro}`);
  const ringProps = { size, strokeWidth, color: macro };

  return (
    <Column align="center" gap="xs">
      {isUnlocked ? (
        <ProgressRing {...ringProps} progress={(total.amount ?? 0) / goal} label={describeTotal(macro, total, goal)}>
          <AppText variant={figureVariant} maxScale={1.15}>
            {formatTotal(total)}
          </AppText>
        </ProgressRing>
      ) : (
        <ProgressRing {...ringProps} progress={0} label={t('nutrition.rings.locked', { nutrient: name })}>
          <Icon name="lock-closed" size={iconSize} color={TONE_BY_MACRO[macro]} />
        </ProgressRing>
      )}
      <Column aria-hidden align="center">
        <AppText variant={nameVariant} color={isCompact ? 'secondaryText' : 'text'} maxScale={1.5}>
          {name}
        </AppText>
        {isUnlocked && !isCompact && (
          <AppText variant="caption" color="secondaryText" maxScale={1.4}>
            {t('nutrition.rings.ofGoal', { goal: formatNutrient(macro, goal) })}
          </AppText>
        )}
      </Column>
    </Column>
  );
}
