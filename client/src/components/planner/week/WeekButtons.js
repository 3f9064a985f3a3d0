import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasFeature } from '../../../hooks/useAccount';
import { useLayout } from '../../../hooks/useLayout';
import { usePlusGate } from '../../../hooks/usePlusGate';
import { useRunAction } from '../../../hooks/useRunAction';
import { Button } from '../../common/Button';
import { useMealReview } from '../useMealReview';
import { GenerateSheet } from './GenerateSheet';

/** Generate, and the next step of a week that is still to come: adding its first meal or shopping for it. */
export function WeekButtons({ input, hasPendingMeals, isGenerating, onGenerate, onAddMeal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, isLargeText, textScale } = useLayout();
  const runAction = useRunAction();
  const runWithPlus = usePlusGate();
  const canGenerate = useHasFeature('learningPlanner');
  const { runAfterReview, reviewSheet } = useMealReview();
  const [isGenerateSheetOpen, setIsGenerateSheetOpen] = useState(false);
  const hasShortLabels = isNarrow || textScale > 1;

  function openGenerateSheet() {
    runWithPlus('learningPlanner', () => runAfterReview(() => setIsGenerateSheetOpen(true)));
  }

  async function shopWeek() {
    if (await runAction((actions) => actions.shopping.shopWeeks([input.plan.weekStart]))) {
      navigation.navigate('Shopping');
    }
  }

  return (
    <>
      <Button
        variant={canGenerate && !hasPendingMeals ? 'primary' : 'secondary'}
        icon={isLargeText ? undefined : 'sparkles'}
        label={t('planner.buttons.generate')}
        isLoading={isGenerating}
        onPress={openGenerateSheet}
        style={styles.button}
      />
      {hasPendingMeals && (
        <Button
          aria-label={t('planner.buttons.shop')}
          label={t(hasShortLabels ? 'planner.buttons.shopShort' : 'planner.buttons.shop')}
          onPress={() => runAfterReview(shopWeek)}
          style={styles.button}
        />
      )}
      {!hasPendingMeals && !canGenerate && (
        <Button
          aria-label={t('planner.buttons.addMeal')}
          label={t(hasShortLabels ? 'common.add' : 'planner.buttons.addMeal')}
          onPress={onAddMeal}
          style={styles.button}
        />
      )}
      {reviewSheet}
      {isGenerateSheetOpen && (
        <GenerateSheet input={input} onGenerate={onGenerate} onClose={() => setIsGenerateSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 6 },
});
