import { ALLERGENS } from '@thyme-left/domain/foods';
import { useTranslation } from 'react-i18next';
import { toggleValue } from '../../utils/toggleValue';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { AvoidedFoodsEditor } from './AvoidedFoodsEditor';

const EMOJI_BY_ALLERGEN = {
  peanuts: '🥜',
  tree_nuts: '🌰',
  milk: '🥛',
  eggs: '🥚',
  gluten: '🌾',
  soy: '🫛',
  fish: '🐟',
  crustaceans: '🦐',
  molluscs: '🦪',
  sulphites: '🍷',
};

/** The allergens that no emoji depicts. */
const PICTURE_SOURCE_BY_ALLERGEN = {
  sesame: require('../../../assets/allergens/sesame.png'),
  mustard: require('../../../assets/allergens/mustard.png'),
  celery: require('../../../assets/allergens/celery.png'),
  lupin: require('../../../assets/allergens/lupin.png'),
};

export function AllergyPicker({ profile, onChange }) {
  const { t } = useTranslation();
  const { allergies } = profile;
  const options = ALLERGENS.map((allergen) => ({
    value: allergen,
    label: t(`foods.allergens.${allergen}`),
    emoji: EMOJI_BY_ALLERGEN[allergen],
    pictureSource: PICTURE_SOURCE_BY_ALLERGEN[allergen],
  }));

  return (
    <>
      <Card>
        <ChipGroup
          options={options}
          selectedValues={allergies}
          onToggle={(allergen) => onChange({ allergies: toggleValue(allergies, allergen) })}
        />
        <AppText variant="caption" color="secondaryText">
          {t('settings.diet.caution')}
        </AppText>
      </Card>
      <AvoidedFoodsEditor profile={profile} onChange={onChange} />
    </>
  );
}
