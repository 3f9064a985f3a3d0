import { listLearnedSignals } from '@thyme-left/domain/planner';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { VirtualList } from '../components/common/VirtualList';
import { LearnedSignalRow } from '../components/planner/feedback/LearnedSignalRow';
import { SPACE } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePlanInput } from '../hooks/usePlanInput';
import { useStoreValue } from '../hooks/useStoreValue';
import { openTab } from '../navigation/openTab';

/** Returns a header row before the rows of each section that has any. */
function listRows({ likedRecipes, passedRecipes, ratedPlans }) {
  const toRecipeRow = (recipe) => ({ key: `recipe:${recipe.id}`, recipe });
  const rowsBySection = {
    like: likedRecipes.map(toRecipeRow),
    pass: passedRecipes.map(toRecipeRow),
    weeks: ratedPlans.map((plan) => ({ key: plan.id, plan })),
  };
  return Object.entries(rowsBySection).flatMap(([section, rows]) =>
    rows.length > 0 ? [{ key: section, section }, ...rows] : [],
  );
}

export function LearnedTastesScreen({ navigation }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const input = usePlanInput();
  const historyStart = useStoreValue('planner', (state) => state.historyStart);
  const rows = useMemo(() => listRows(listLearnedSignals({ ...input, historyStart })), [input, historyStart]);

  function renderRow({ item: { section, recipe, plan } }) {
    return (
      <View style={styles.row}>
        {section ? (
          <>
            <SectionHeading title={t(`planner.learned.${section}.title`)} style={styles.header} />
            <AppText color="secondaryText">{t(`planner.learned.${section}.message`)}</AppText>
          </>
        ) : (
          <LearnedSignalRow recipe={recipe} plan={plan} />
        )}
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <Screen title={t('planner.learned.title')}>
        <EmptyState
          emoji="😋"
          sideEmojis={['🍜', '🥗', '⭐', '👍']}
          title={t('planner.learned.emptyTitle')}
          message={t('planner.learned.emptyMessage')}
          actionLabel={t('planner.openPlanner')}
          onAction={() => openTab(navigation, 'Planner')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('planner.learned.title')} isScrollable={false}>
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.section ? 'header' : 'signal')}
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom: bottomInset + SPACE.lg }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  header: { marginTop: SPACE.lg },
});
