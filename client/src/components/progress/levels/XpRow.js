import { useTranslation } from 'react-i18next';
import { Badge } from '../../common/Badge';
import { ListRow } from '../../common/ListRow';

const EMOJI_BY_TYPE = { mealCooked: '🍳', foodRescued: '🛟', leftoversEaten: '🥡', foodUsed: '🧺', challenge: '🎯' };

/** type is that of an XP event. */
export function XpRow({ type, title, subtitle, points }) {
  const { t } = useTranslation();

  return (
    <ListRow
      emoji={EMOJI_BY_TYPE[type]}
      title={title}
      subtitle={subtitle}
      detail={<Badge tone="success" label={t('progress.xp.gain', { points })} />}
    />
  );
}
