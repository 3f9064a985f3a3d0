import { calculateMacroGoals, createGoalFormSchema, findSplitId, toGoalFormValues } from '@thyme-left/domain/nutrition';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useGoals } from '../../../hooks/useNutrition';
import { useServices } from '../../../hooks/useRuntime';
import { createFormResolver } from '../../../utils/createFormResolver';

/** While a split is selected, the grams follow the calorie goal. Typing grams clears the selection. */
export function useGoalForm() {
  const { locale } = useServices();
  const goals = useGoals();
  const schema = useMemo(() => createGoalFormSchema(locale), [locale]);
  const [splitId, setSplitId] = useState(() => findSplitId(goals));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: createFormResolver(schema),
    defaultValues: toGoalFormValues(goals, locale),
  });
  const { isDirty, isSubmitted } = formState;
  const values = useWatch({ control });

  function setText(nutrient, text) {
    setValue(nutrient, text, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function fillMacros(kcalText, selectedSplitId) {
    const { success, data: kcalGoal } = schema.shape.kcal.safeParse(kcalText);
    if (success && selectedSplitId) {
      const macroGoals = calculateMacroGoals(kcalGoal, selectedSplitId);
      Object.entries(macroGoals).forEach(([macro, grams]) => setText(macro, String(grams)));
    }
  }

  function changeKcal(text) {
    setText('kcal', text);
    fillMacros(text, splitId);
  }

  function changeMacro(macro, text) {
    setText(macro, text);
    setSplitId(null);
  }

  function selectSplit(selectedSplitId) {
    setSplitId(selectedSplitId);
    fillMacros(values.kcal, selectedSplitId);
  }

  const editedGoals = schema.safeParse(values).data;
  return { control, handleSubmit, isDirty, editedGoals, splitId, changeKcal, changeMacro, selectSplit };
}
