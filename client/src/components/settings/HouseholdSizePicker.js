import { MAX_HOUSEHOLD_SIZE, MIN_HOUSEHOLD_SIZE } from '@thyme-left/domain/profile';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { RADII, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Card } from '../common/Card';
import { Picture } from '../common/Picture';
import { Row } from '../common/Row';
import { Stepper } from '../common/Stepper';

const DISH_EMOJIS = ['🥗', '🍝', '🍛', '🍜', '🥘', '🌮'];
const MAX_LARGE_DISH_COUNT = 3;

export function HouseholdSizePicker({ profile: { householdSize }, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dishSize = householdSize <= MAX_LARGE_DISH_COUNT ? 72 : 48;

  return (
    <Card>
      <Row wraps justify="center" style={styles.dishes}>
        {range(householdSize).map((index) => (
          <Picture key={index} emoji={DISH_EMOJIS[index % DISH_EMOJIS.length]} size={dishSize} />
        ))}
      </Row>
      <Stepper
        label={t('settings.household.size')}
        value={householdSize}
        textVariant="section"
        valueText={t('settings.household.people', { count: householdSize })}
        min={MIN_HOUSEHOLD_SIZE}
        max={MAX_HOUSEHOLD_SIZE}
        onChange={(size) => onChange({ householdSize: size })}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The fixed height keeps the stepper at one position while dishes are added.
  dishes: {
    height: 180,
    alignContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADII.recipeCard,
    backgroundColor: colors.artworkTints[0],
  },
}));
