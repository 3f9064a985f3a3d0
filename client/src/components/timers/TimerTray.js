import { useState } from 'react';
import { useRecipe } from '../../hooks/useRecipes';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { CountdownDial } from './CountdownDial';
import { TimerChip } from './TimerChip';
import { TimerControls } from './TimerControls';

/** A row of countdowns, followed by children. Each countdown opens a sheet with its controls. */
export function TimerTray({ timers, children }) {
  const [openTimerId, setOpenTimerId] = useState(null);
  const openTimer = timers.find((timer) => timer.id === openTimerId);
  const recipe = useRecipe(openTimer?.recipeId);

  return (
    <>
      <Row wraps>
        {timers.map((timer) => (
          <TimerChip key={timer.id} timer={timer} onPress={() => setOpenTimerId(timer.id)} />
        ))}
        {children}
      </Row>
      {openTimer && (
        <Sheet title={openTimer.label} subtitle={recipe?.title} onClose={() => setOpenTimerId(null)}>
          <Column gap="lg" align="center">
            <CountdownDial timer={openTimer} />
            <TimerControls timer={openTimer} />
          </Column>
        </Sheet>
      )}
    </>
  );
}
