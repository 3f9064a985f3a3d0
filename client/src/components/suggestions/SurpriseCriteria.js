import { MEALS } from '@thyme-left/domain/recipes';
import { STEERS } from '@thyme-left/domain/suggestions';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { toggleValue } from '../../utils/toggleValue';
import { Chip } from '../common/Chip';
import { HorizontalScroller } from '../common/HorizontalScroller';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';

const ICON_BY_STEER = {
  quick: 'timer-outline',
  useItUp: 'leaf',
  highProtein: 'barbell-outline',
  comfort: 'cafe-outline',
};

/** The meal and the steer chips. The chips scroll where wrapping them would hide the recipe. */
export function SurpriseCriteria({ criteria: { meal, steers }, onChange }) {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const chips = STEERS.map((steer) => (
    <Chip
      key={steer}
      icon={ICON_BY_STEER[steer]}
      label={t(`cooking.surprise.steers.${steer}`)}
      isSelected={steers.includes(steer)}
      onPress={() => onChange({ steers: toggleValue(steers, steer) })}
    />
  ));

  return (
    <>
      <SegmentedControl
        label={t('cooking.surprise.meal')}
        options={MEALS.map((value) => ({ value, label: t(`foods.meals.${value}`) }))}
        value={meal}
        onChange={(value) => onChange({ meal: value })}
      />
      {isLargeText || isNarrow ? <HorizontalScroller>{chips}</HorizontalScroller> : <Row wraps>{chips}</Row>}
    </>
  );
}
