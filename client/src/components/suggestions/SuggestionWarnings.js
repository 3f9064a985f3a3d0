import { isMakeAhead } from '@thyme-left/domain/suggestions';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../common/Badge';

/** The warnings for a suggested recipe. explanation is the result of explainSuggestion. */
export function SuggestionWarnings({ recipe, explanation: { thawNames, expiredNames } }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const badges = [
    thawNames.length > 0 && {
      tone: 'info',
      icon: 'snow',
      label: t('cooking.reason.thaw', { names: formatList(thawNames) }),
    },
    expiredNames.length > 0 && {
      tone: 'warning',
      icon: 'eye',
      label: t('cooking.reason.check', { names: formatList(expiredNames) }),
    },
    isMakeAhead(recipe) && { tone: 'neutral', icon: 'time', label: t('cooking.reason.makeAhead') },
  ];

  return badges.filter(Boolean).map((badge) => <Badge key={badge.icon} style={styles.badge} {...badge} />);
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
