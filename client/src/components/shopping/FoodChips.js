import { getFoodPicture } from '@thyme-left/domain/foods';
import { useTranslation } from 'react-i18next';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';

/** Foods ({ name, foodId }) that one tap adds. */
export function FoodChips({ foods, onSelect }) {
  const { t } = useTranslation();

  return (
    <Row wraps>
      {foods.map((food) => (
        <Chip
          key={food.name}
          emoji={getFoodPicture(food)}
          label={food.name}
          aria-label={t('shopping.add.food', { name: food.name })}
          trailingIcon="add"
          onPress={() => onSelect(food)}
        />
      ))}
    </Row>
  );
}
