import { useNavigation } from '@react-navigation/native';
import { explainSuggestion } from '@thyme-left/domain/suggestions';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useLayout } from '../../hooks/useLayout';
import { useRecipeFormat } from '../../hooks/useRecipeFormat';
import { useToday } from '../../hooks/useStoreValue';
import { formatReason } from '../../utils/suggestionText';
import { Notice } from '../common/Notice';
import { FeaturedRecipeCard } from '../recipes/FeaturedRecipeCard';
import { ShortageSummary } from '../recipes/ShortageSummary';
import { openSuggestion } from './openSuggestion';
import { SuggestionWarnings } from './SuggestionWarnings';

const ENTER_MS = 180;

export function SurprisePickCard({ pick }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText, isNarrow } = useLayout();
  const { formatMinutes, formatRecipeFacts } = useRecipeFormat();
  const explanation = explainSuggestion(pick, useToday());
  const { recipe, match, servings } = pick;

  return (
    <Animated.View entering={FadeIn.duration(ENTER_MS)}>
      <FeaturedRecipeCard
        recipe={recipe}
        match={match}
        artworkHeight={isNarrow || isLargeText ? 88 : 136}
        eyebrow={recipe.source === 'online' ? t('cooking.surprise.online') : null}
        caption={t('cooking.surprise.facts', { facts: formatRecipeFacts(recipe), servings })}
        onPress={() => openSuggestion(navigation, pick)}
      >
        <Notice tone="success" message={formatReason(pick, explanation.rescues, { t, formatMinutes })} />
        <SuggestionWarnings recipe={recipe} explanation={explanation} />
        {match.shortages.length > 0 && <ShortageSummary shortages={match.shortages} />}
      </FeaturedRecipeCard>
    </Animated.View>
  );
}
