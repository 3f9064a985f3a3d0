import { ALLERGENS } from '@thyme-left/domain/foods';
import { useTranslation } from 'react-i18next';
import { toggleValue } from '../../utils/toggleValue';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { AvoidedFoodsEditor } from './AvoidedFoodsEditor';

const EMOJI_BY_ALLERGEN = {
  peanuts: '🥜',
  tree_nuts: '🌰',
  milk: '🥛',
  eggs: '🥚',
  gluten: '🌾',
  soy: '🫘',
  fish: '🐟',
  crustaceans: '🦐',
  molluscs: '🦪',
  sulphites: '🍷',
};

export function AllergyPicker({ profile, onChange }) {
  const { t } = useTranslation();
  const { allergies } = profile;

  return (
    <>
      <Card>
        <Row wraps>
          {ALLERGENS.map((allergen) => (
            <Chip
              key={allergen}
              emoji={EMOJI_BY_ALLERGEN[allergen]}
              label={t(`foods.allergens.${allergen}`)}
              isSelected={allergies.includes(allergen)}
              onPress={() => onChange({ allergies: toggleValue(allergies, allergen) })}
            />
          ))}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {t('settings.diet.caution')}
        </AppText>
      </Card>
      <AvoidedFoodsEditor profile={profile} onChange={onChange} />
    </>
  );
}
