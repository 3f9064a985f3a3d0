import { PROFILE_DIETS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { toggleValue } from '../../utils/toggleValue';
import { CheckCircle } from '../common/CheckCircle';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

const EMOJI_BY_DIET = {
  vegetarian: '🥕',
  vegan: '🌱',
  pescatarian: '🐟',
  gluten_free: '🍚',
  dairy_free: '🥥',
  low_carb: '🥑',
  no_red_meat: '🍗',
  no_pork_or_alcohol: '🥙',
};

export function DietPicker({ profile: { diets }, onChange }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {PROFILE_DIETS.map((diet) => (
        <ListRow
          key={diet}
          role="checkbox"
          aria-checked={diets.includes(diet)}
          aria-label={t(`foods.diets.${diet}.label`)}
          emoji={EMOJI_BY_DIET[diet]}
          title={t(`foods.diets.${diet}.label`)}
          subtitle={t(`foods.diets.${diet}.meaning`)}
          trailing={<CheckCircle isChecked={diets.includes(diet)} />}
          onPress={() => onChange({ diets: toggleValue(diets, diet) })}
        />
      ))}
    </RowGroup>
  );
}
