import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { CommonFoodGrid } from '../CommonFoodGrid';

export function EmptyPantry() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <EmptyState
        emoji="🥫"
        sideEmojis={['🧀', '🥦', '🥚', '🍞']}
        title={t('pantry.empty.first.title')}
        message={t('pantry.empty.first.message')}
        actionLabel={t('pantry.empty.first.action')}
        actionIcon="add"
        onAction={() => navigation.navigate('ItemForm')}
      >
        <Button
          variant="secondary"
          icon="list"
          label={t('pantry.empty.first.addSeveral')}
          onPress={() => navigation.navigate('AddSeveral')}
        />
      </EmptyState>
      <CommonFoodGrid />
    </>
  );
}
