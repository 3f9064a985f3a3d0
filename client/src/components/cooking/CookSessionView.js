import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { AddTimerSheet } from './AddTimerSheet';
import { CookOverviewSheet } from './CookOverviewSheet';
import { LeaveCookSheet } from './LeaveCookSheet';
import { StepButtons } from './StepButtons';
import { StepPage } from './StepPage';
import { StepProgress } from './StepProgress';
import { StepSwiper } from './StepSwiper';
import { useCookSteps } from './useCookSteps';
import { useStepTimers } from './useStepTimers';

export function CookSessionView({ recipe, session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { step, stepIndex, stepCount, moveStep } = useCookSteps(recipe, session);
  const timers = useStepTimers({ recipeId: recipe.id, step, stepIndex });
  const [sheetName, setSheetName] = useState(null);
  const { recipeId, servings, slotId } = session;
  useScreenWakeLock();

  const closeSheet = () => setSheetName(null);
  const openFinishScreen = () => navigation.navigate('FinishCooking', { recipeId, servings, slotId, isSession: true });
  const changeServings = (value) => runAction((actions) => actions.cooking.updateCook(recipeId, { servings: value }));

  return (
    <Screen
      hasTransparentBars
      isScrollable={false}
      title={t('cooking.stepOf', { number: stepIndex + 1, count: stepCount })}
      leading={<IconButton icon="close" label={t('cooking.leave.open')} onPress={() => setSheetName('leave')} />}
      trailing={
        <>
          <IconButton icon="timer-outline" label={t('cooking.timer.add')} onPress={() => setSheetName('timer')} />
          <IconButton icon="list" label={t('cooking.overview')} onPress={() => setSheetName('overview')} />
        </>
      }
      footer={<StepButtons stepIndex={stepIndex} stepCount={stepCount} onMove={moveStep} onFinish={openFinishScreen} />}
    >
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      <StepSwiper key={stepIndex} onSwipe={moveStep}>
        <StepPage recipe={recipe} servings={servings} step={step} timers={timers} />
      </StepSwiper>
      {sheetName === 'leave' && <LeaveCookSheet recipeId={recipeId} onFinish={openFinishScreen} onClose={closeSheet} />}
      {sheetName === 'timer' && <AddTimerSheet onStart={timers.startTimer} onClose={closeSheet} />}
      {sheetName === 'overview' && (
        <CookOverviewSheet recipe={recipe} servings={servings} onChangeServings={changeServings} onClose={closeSheet} />
      )}
    </Screen>
  );
}
