import { useNavigation } from '@react-navigation/native';
import { createRecipeFormSchema, toRecipeFormValues } from '@thyme-left/domain/recipes';
import { useMemo, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useRuntime';
import { useProfile } from '../../../hooks/useStoreValue';
import { useToast } from '../../../hooks/useToast';
import { playErrorHaptic } from '../../../utils/haptics';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { DiscardGuard } from '../../common/DiscardGuard';
import { Screen } from '../../common/Screen';
import { createFormResolver } from '../../../utils/createFormResolver';
import { IngredientListFields } from './IngredientListFields';
import { NutritionFields } from './NutritionFields';
import { PhotoField } from './PhotoField';
import { StepListFields } from './StepListFields';
import { SummaryFields } from './SummaryFields';

/** baseRecipe is a recipe, or a draft without an id. */
export function RecipeForm({ title, baseRecipe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showToast = useToast();
  const { locale } = useServices();
  const measurementSystem = useProfile((profile) => profile.measurementSystem);
  const isSavedRef = useRef(false);
  const resolver = useMemo(() => createFormResolver(createRecipeFormSchema(locale)), [locale]);
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: toRecipeFormValues(baseRecipe, { ...locale, measurementSystem }),
  });
  const isUnsavedImport = baseRecipe.source === 'imported' && !baseRecipe.id;

  function saveRecipe(fields) {
    async function saveAndLeave(actions) {
      const { result: recipeId } = await actions.recipes.saveRecipe(fields, baseRecipe);
      leaveEditor(recipeId);
    }
    return runAction(saveAndLeave, { message: t('recipes.toasts.saved') });
  }

  function leaveEditor(recipeId) {
    isSavedRef.current = true;
    if (recipeId === baseRecipe.id) {
      navigation.goBack();
    } else {
      navigation.replace('RecipeView', { recipeId });
    }
  }

  function reportInvalidFields() {
    playErrorHaptic();
    showToast({ tone: 'danger', message: t('recipes.errors.checkFields') });
  }

  const submitForm = () => handleSubmit(saveRecipe, reportInvalidFields)();

  return (
    <Screen hasInputs title={title} footer={<Button grows label={t('recipes.editor.save')} onPress={submitForm} />}>
      <Card>
        <PhotoField control={control} baseRecipe={baseRecipe} />
        <SummaryFields control={control} />
      </Card>
      <IngredientListFields control={control} getValues={getValues} setValue={setValue} />
      <StepListFields control={control} getValues={getValues} setValue={setValue} />
      <NutritionFields control={control} setValue={setValue} />
      <DiscardGuard hasChanges={formState.isDirty || isUnsavedImport} isSavedRef={isSavedRef} />
    </Screen>
  );
}
