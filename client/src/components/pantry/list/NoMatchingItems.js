import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';

const EMOJIS_BY_VIEW = {
  all: ['🧺', '🧊', '🥫', '🥛', '🍞'],
  soon: ['🥬', '🍎', '🥕', '✨', '🍋'],
  low: ['🫙', '🥚', '🍚', '✨', '🧈'],
};

export function NoMatchingItems({ filters, onClearFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = filters.query.trim();

  if (name !== '') {
    return (
      <EmptyState
        emoji="🔍"
        sideEmojis={['🥕', '🧀']}
        title={t('pantry.empty.search.title')}
        message={t('pantry.empty.search.message', { name })}
        actionLabel={t('pantry.empty.search.action')}
        actionIcon="add"
        onAction={() => navigation.navigate('ItemForm', { draft: { name } })}
      >
        <Button variant="text" label={t('pantry.empty.showAll')} onPress={onClearFilters} />
      </EmptyState>
    );
  }
  const [emoji, ...sideEmojis] = EMOJIS_BY_VIEW[filters.view];
  return (
    <EmptyState
      emoji={emoji}
      sideEmojis={sideEmojis}
      title={t(`pantry.empty.${filters.view}.title`)}
      message={t(`pantry.empty.${filters.view}.message`)}
      actionLabel={t('pantry.empty.showAll')}
      onAction={onClearFilters}
    />
  );
}
