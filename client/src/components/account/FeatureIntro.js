import { useTranslation } from 'react-i18next';
import { FEATURE_EMOJIS } from '../../constants/plus';
import { EmptyState } from '../common/EmptyState';

/** An EmptyState with the artwork and the description of a paid feature. */
export function FeatureIntro({ feature, ...emptyStateProps }) {
  const { t } = useTranslation();
  const [emoji, ...sideEmojis] = FEATURE_EMOJIS[feature];

  return (
    <EmptyState
      emoji={emoji}
      sideEmojis={sideEmojis}
      title={t(`account.features.${feature}.title`)}
      message={t(`account.features.${feature}.message`)}
      {...emptyStateProps}
    />
  );
}
