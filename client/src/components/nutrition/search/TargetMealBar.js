import { calculateTotals } from '@thyme-left/domain/nutrition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMOJI_BY_LOG_MEAL } from '../../../constants/meals';
import { useNutritionDay } from '../../../hooks/useNutrition';
import { useNutritionText } from '../../../hooks/useNutritionText';
import { AppText } from '../../common/AppText';
import { Chip } from '../../common/Chip';
import { Column } from '../../common/Column';
import { OptionSheet } from '../../common/OptionSheet';
import { Row } from '../../common/Row';
import { useMealOptions } from '../useMealOptions';

/** The day and meal that new entries go to, with that meal's calories so far. */
export function TargetMealBar({ date, meal, onChangeMeal }) {
  const { t } = useTranslation();
  const { formatDay, formatKcalTotal } = useNutritionText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mealOptions = useMealOptions();
  const { day } = useNutritionDay(date);
  const entries = day?.entries.filter((entry) => entry.meal === meal) ?? [];
  const mealName = t(`nutrition.meals.${meal}`);
  const totalText = entries.length > 0 ? formatKcalTotal(calculateTotals(entries).kcal) : t('nutrition.day.emptyMeal');

  return (
    <Row>
      <Column fills aria-live="polite">
        <AppText variant="caption" color="secondaryText" maxScale={1.3}>
          {formatDay(date)}
        </AppText>
        <AppText variant="section" maxScale={1.2}>
          {day ? totalText : mealName}
        </AppText>
      </Column>
      <Chip
        emoji={EMOJI_BY_LOG_MEAL[meal]}
        label={mealName}
        aria-label={t('nutrition.search.changeMeal', { meal: mealName })}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('nutrition.entry.meal')}
          options={mealOptions}
          value={meal}
          onSelect={onChangeMeal}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
