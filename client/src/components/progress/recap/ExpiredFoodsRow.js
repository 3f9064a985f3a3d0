import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { ListRow } from '../../common/ListRow';

/** Names the expiredFoods of a recap. It opens their review while any is in stock. */
export function ExpiredFoodsRow({ foods }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const navigation = useNavigation();
  const needsReview = foods.some((food) => food.isInStock);

  return (
    <ListRow
      emoji="⏰"
      title={t('progress.recap.expired', { count: foods.length })}
      subtitle={formatList(foods.map((food) => food.name))}
      onPress={needsReview ? () => navigation.navigate('ExpiredReview') : undefined}
    />
  );
}
