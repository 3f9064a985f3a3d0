import { useState } from 'react';
import { QuestionStep } from '../components/onboarding/QuestionStep';
import { WelcomeStep } from '../components/onboarding/WelcomeStep';
import { AllergyPicker } from '../components/settings/AllergyPicker';
import { DietPicker } from '../components/settings/DietPicker';
import { HouseholdSizePicker } from '../components/settings/HouseholdSizePicker';
import { MealTimePicker } from '../components/settings/MealTimePicker';
import { useProfileEditor } from '../hooks/useProfileEditor';
import { useRunAction } from '../hooks/useRunAction';

const QUESTIONS = [
  { id: 'household', Picker: HouseholdSizePicker },
  { id: 'diets', Picker: DietPicker },
  { id: 'allergies', Picker: AllergyPicker },
  { id: 'mealTimes', Picker: MealTimePicker },
];

export function OnboardingFlowScreen() {
  const runAction = useRunAction();
  const profileEditor = useProfileEditor();
  // Step 0 is the welcome.
  const [stepNumber, setStepNumber] = useState(0);

  if (stepNumber === 0) {
    return <WelcomeStep onStart={() => setStepNumber(1)} />;
  }

  const { id, Picker } = QUESTIONS[stepNumber - 1];
  const finishOnboarding = () => runAction((actions) => actions.settings.completeOnboarding());

  return (
    <QuestionStep
      key={id}
      questionId={id}
      stepNumber={stepNumber}
      stepCount={QUESTIONS.length}
      onBack={() => setStepNumber(stepNumber - 1)}
      onNext={stepNumber === QUESTIONS.length ? finishOnboarding : () => setStepNumber(stepNumber + 1)}
    >
      <Picker {...profileEditor} />
    </QuestionStep>
  );
}
