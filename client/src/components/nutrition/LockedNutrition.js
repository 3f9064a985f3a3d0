import { useTranslation } from 'react-i18next';
import { LockedState } from '../account/LockedState';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

const EMOJI_BY_BENEFIT = { macros: '🍗', trends: '📊', goals: '🎯' };

/** The locked state, followed by what Plus adds to the day log. */
export function LockedNutrition() {
  const { t } = useTranslation();

  return (
    <>
      <LockedState feature="fullNutrition" />
      <RowGroup>
        {Object.entries(EMOJI_BY_BENEFIT).map(([benefit, emoji]) => (
          <ListRow
            key={benefit}
            emoji={emoji}
            title={t(`nutrition.benefits.${benefit}.title`)}
            subtitle={t(`nutrition.benefits.${benefit}.subtitle`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
