import { useNavigation } from '@react-navigation/native';
import { explainSuggestion } from '@thyme-left/domain/suggestions';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useRecipeFormat } from '../../hooks/useRecipeFormat';
import { useToday } from '../../hooks/useStoreValue';
import { formatShortReason } from '../../utils/suggestionText';
import { FeaturedRecipeCard } from '../recipes/FeaturedRecipeCard';
import { openSuggestion } from './openSuggestion';
import { SuggestionWarnings } from './SuggestionWarnings';
import { useDailyIdea } from './useDailyIdea';

export function DailyIdeaCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { formatMinutes } = useRecipeFormat();
  const today = useToday();
  const idea = useDailyIdea();

  if (!idea) {
    return null;
  }
  const { recipe, match, todaySlot } = idea;
  const explanation = explainSuggestion(idea, today);
  const detail = todaySlot ? t(`cooking.idea.planned.${todaySlot.meal}`) : formatMinutes(recipe.minutes);

  return (
    <FeaturedRecipeCard
      recipe={recipe}
      match={match}
      eyebrow={[t('cooking.idea.eyebrow'), detail].filter(Boolean).join(' · ')}
      highlight={formatShortReason(idea, explanation.rescues, { t, format })}
      onPress={() => openSuggestion(navigation, idea)}
    >
      <SuggestionWarnings recipe={recipe} explanation={explanation} />
    </FeaturedRecipeCard>
  );
}
