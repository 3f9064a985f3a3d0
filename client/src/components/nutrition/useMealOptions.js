import { LOG_MEALS } from '@thyme-left/domain/nutrition';
import { useTranslation } from 'react-i18next';
import { EMOJI_BY_LOG_MEAL } from '../../constants/meals';

/** Returns [{ value, label, emoji }] for the meals of the day log. */
export function useMealOptions() {
  const { t } = useTranslation();
  return LOG_MEALS.map((meal) => ({
    value: meal,
    label: t(`nutrition.meals.${meal}`),
    emoji: EMOJI_BY_LOG_MEAL[meal],
  }));
}
