import { useNavigation } from '@react-navigation/native';
import { without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

/** emptyReason is that of rankSurprises. The button removes its cause. */
export function NoSurpriseState({ emptyReason, criteria, onChangeCriteria }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionByReason = {
    skipped: () => onChangeCriteria({ includesSkipped: true }),
    quick: () => onChangeCriteria({ steers: without(criteria.steers, 'quick') }),
    restricted: () => navigation.navigate('RecipeEditor'),
  };

  return (
    <EmptyState
      emoji="🍽️"
      sideEmojis={['🥕', '🍋', '🧄']}
      title={t(`cooking.surprise.empty.${emptyReason}.title`)}
      message={t(`cooking.surprise.empty.${emptyReason}.message`)}
      actionLabel={t(`cooking.surprise.empty.${emptyReason}.action`)}
      onAction={actionByReason[emptyReason]}
    />
  );
}
