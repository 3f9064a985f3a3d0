import { useNavigation } from '@react-navigation/native';
import { calculateMacroKcal } from '@thyme-left/domain/nutrition';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNutritionText } from '../../../hooks/useNutritionText';
import { useRunAction } from '../../../hooks/useRunAction';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { DiscardGuard } from '../../common/DiscardGuard';
import { PictureTile } from '../../common/PictureTile';
import { Row } from '../../common/Row';
import { Screen } from '../../common/Screen';
import { SectionHeading } from '../../common/SectionHeading';
import { MacroFields } from '../MacroFields';
import { NutrientField } from '../NutrientField';
import { SplitOptions } from './SplitOptions';
import { useGoalForm } from './useGoalForm';

export function GoalForm() {
  const { t } = useTranslation();
  const { formatNutrient } = useNutritionText();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isSavedRef = useRef(false);
  const form = useGoalForm();
  const macroHint =
    form.editedGoals &&
    t('nutrition.goals.macroKcal', { amount: formatNutrient('kcal', calculateMacroKcal(form.editedGoals)) });

  async function saveGoals({ kcal: kcalGoal, ...macroGoals }) {
    isSavedRef.current = await runAction((actions) => actions.settings.updateProfile({ kcalGoal, macroGoals }), {
      message: t('nutrition.goals.saved'),
    });
    if (isSavedRef.current) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      hasInputs
      title={t('nutrition.goals.title')}
      footer={<Button grows label={t('nutrition.goals.save')} onPress={() => form.handleSubmit(saveGoals)()} />}
    >
      <Card>
        <Row gap="md" align="flex-start">
          <PictureTile emoji="🎯" size={74} />
          <Column fills>
            <NutrientField
              control={form.control}
              nutrient="kcal"
              label={t('nutrition.goals.kcal')}
              onChangeText={form.changeKcal}
            />
          </Column>
        </Row>
        <AppText variant="caption" color="secondaryText">
          {t('nutrition.goals.intro')}
        </AppText>
      </Card>
      <SectionHeading title={t('nutrition.goals.macros')} />
      <SplitOptions selectedId={form.splitId} onSelect={form.selectSplit} />
      <Card>
        <MacroFields control={form.control} hint={macroHint} onChangeMacro={form.changeMacro} />
      </Card>
      <DiscardGuard hasChanges={form.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
