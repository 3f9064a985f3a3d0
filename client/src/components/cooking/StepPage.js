import { getRecipePictures } from '@thyme-left/domain/recipes';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SPACE } from '../../constants/theme';
import { Column } from '../common/Column';
import { Picture } from '../common/Picture';
import { Row } from '../common/Row';
import { MutedTimerNotice } from '../timers/MutedTimerNotice';
import { StepIngredientPill } from './StepIngredientPill';
import { StepText } from './StepText';
import { StepTimerPanel } from './StepTimerPanel';

const ENTER_MS = 200;

/** timers is the result of useStepTimers. A step without a timer shows the dish instead. */
export function StepPage({ recipe, servings, step, timers }) {
  const hasTimerPanel = Boolean(timers.stepTimer) || timers.idleDurations.length > 0;

  return (
    <Animated.View entering={FadeIn.duration(ENTER_MS)} style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <StepText step={step} />
        <Row wraps>
          {step.ingredients.map((mention, index) => (
            <StepIngredientPill key={index} mention={mention} recipe={recipe} servings={servings} />
          ))}
        </Row>
        <Column align="center" style={styles.center}>
          {hasTimerPanel ? (
            <StepTimerPanel timers={timers} />
          ) : (
            <Picture emoji={getRecipePictures(recipe).dish} size={150} />
          )}
        </Column>
        {timers.stepTimer && <MutedTimerNotice />}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingBottom: SPACE.sm },
  center: { flexGrow: 1, justifyContent: 'center' },
});
