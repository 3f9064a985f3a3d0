import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { playSelectionHaptic } from '../../../utils/haptics';
import { Icon } from '../../common/Icon';
import { Picture } from '../../common/Picture';
import { Row } from '../../common/Row';
import { Touchable } from '../../common/Touchable';

export const MAX_RATING = 5;

/** rating is 1 to MAX_RATING, or null. */
export function WeekStars({ rating, label, onChange }) {
  const { t } = useTranslation();

  function selectRating(starCount) {
    playSelectionHaptic();
    onChange(starCount);
  }

  return (
    <Row role="radiogroup" aria-label={label} justify="center" style={styles.stars}>
      {range(1, MAX_RATING + 1).map((starCount) => (
        <Touchable
          key={starCount}
          role="radio"
          aria-checked={starCount === rating}
          aria-label={t('planner.rating.stars', { count: starCount })}
          onPress={() => selectRating(starCount)}
          style={styles.star}
        >
          {starCount <= rating ? (
            <Picture emoji="⭐" size={40} />
          ) : (
            <Icon name="star-outline" color="secondaryText" size={34} />
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 0 },
  star: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
