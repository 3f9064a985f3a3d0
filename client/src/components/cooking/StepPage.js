import { getRecipePictures } from '@thyme-left/domain/recipes';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SPACE } from '../../constants/theme';
import { Column } from '../common/Column';
import { Picture } from '../common/Picture';
import { Row } from '../common/Row';
import { ExactAlarmNotice } from '../timers/ExactAlarmNotice';
import { MutedTimerNotice } from '../timers/MutedTimerNotice';
import { StepIngredientPill } from './StepIngredientPill';
import { StepText } from './StepText';
import { StepTimerPanel } from './StepTimerPanel';
import { StepTimerTray } from './StepTimerTray';

const ENTER_MS = 200;
const MIN_TIMER_PANEL_HEIGHT = 290;
const MIN_PICTURE_HEIGHT = 190;
const TRAY_ROW_HEIGHT = 52;

/**
 * timers is the result of useStepTimers. Where the large ring would need scrolling, the step's timers join the others
 * in the tray, which is always visible.
 */
export function StepPage({ recipe, servings, step, timers }) {
  const [pageHeight, setPageHeight] = useState(Infinity);
  const [instructionHeight, setInstructionHeight] = useState(0);
  const freeHeight = pageHeight - instructionHeight - timers.otherTimers.length * TRAY_ROW_HEIGHT;
  const isTimed = Boolean(timers.stepTimer) || timers.idleDurations.length > 0;
  const hasTimerPanel = isTimed && freeHeight >= MIN_TIMER_PANEL_HEIGHT;

  return (
    <Animated.View
      entering={FadeIn.duration(ENTER_MS)}
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
      style={styles.page}
    >
      <ScrollView focusable style={styles.page} contentContainerStyle={styles.content}>
        <Column gap="lg" onLayout={({ nativeEvent }) => setInstructionHeight(nativeEvent.layout.height)}>
          <StepText step={step} />
          {timers.stepTimer && <MutedTimerNotice />}
          {timers.stepTimer && <ExactAlarmNotice />}
          <Row wraps>
            {step.ingredients.map((mention, index) => (
              <StepIngredientPill key={index} mention={mention} recipe={recipe} servings={servings} />
            ))}
          </Row>
        </Column>
        <Column align="center" style={styles.center}>
          {hasTimerPanel && <StepTimerPanel timers={timers} />}
          {!isTimed && freeHeight >= MIN_PICTURE_HEIGHT && (
            <Picture emoji={getRecipePictures(recipe).dish} size={150} />
          )}
        </Column>
      </ScrollView>
      <StepTimerTray timers={timers} includesStepTimers={!hasTimerPanel} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  center: { flexGrow: 1, justifyContent: 'center' },
});
