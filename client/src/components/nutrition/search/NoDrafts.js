import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { EmptyState } from '../../common/EmptyState';

/** Shown when a query matches nothing, or when there are no recents yet. */
export function NoDrafts({ hasQuery, onEnterCalories, onBrowseFoods }) {
  const { t } = useTranslation();
  const keyPrefix = hasQuery ? 'nutrition.search.noResults' : 'nutrition.search.noRecents';

  return (
    <View style={styles.frame}>
      <EmptyState
        emoji={hasQuery ? '🔍' : '🍽️'}
        sideEmojis={['🍌', '🥪', '☕', '🍓']}
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`)}
        actionLabel={t(`${keyPrefix}.action`)}
        onAction={hasQuery ? onEnterCalories : onBrowseFoods}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: SPACE.sm },
});
