import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { Chip } from '../../common/Chip';
import { Row } from '../../common/Row';

const ICON_BY_FEEDBACK = { like: 'thumbs-up', pass: 'thumbs-down' };

/** Likes or passes the recipe of a cell. It shows the recipe's feedback from any week, and a second tap removes it. */
export function FeedbackButtons({ cell: { slot, recipe }, style }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const currentFeedback = useStoreValue(
    'planner',
    (state) => state.planSlots.find((other) => other.recipeId === recipe.id && other.feedback !== 'none')?.feedback,
  );

  function toggleFeedback(feedback) {
    runAction((actions) => actions.planner.setFeedback(slot, feedback === currentFeedback ? 'none' : feedback));
  }

  return (
    <Row wraps style={style}>
      {Object.entries(ICON_BY_FEEDBACK).map(([feedback, icon]) => (
        <Chip
          key={feedback}
          icon={feedback === currentFeedback ? icon : `${icon}-outline`}
          label={t(`planner.rating.${feedback}`)}
          aria-label={t(`planner.rating.${feedback}Label`, { title: recipe.title })}
          isSelected={feedback === currentFeedback}
          onPress={() => toggleFeedback(feedback)}
        />
      ))}
    </Row>
  );
}
