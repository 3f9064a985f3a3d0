import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { captureState } from '../support/captureState.js';
import { navigateToRoute, pressControl } from '../support/preview.js';

const PAELLA = BUILT_IN_RECIPES.find(({ id }) => id === 'chicken_and_shrimp_paella');

captureState('exact-alarms-denied', {}, async (page) => {
  await page.evaluate(async (recipe) => {
    const { actions, services } = window.previewControls.getRuntime();
    services.liveDisplay.setExactAlarmPermission(false);
    await actions.cooking.startCook({ recipe });
  }, PAELLA);
  await navigateToRoute(page, 'Cooking');
  await pressControl(page, 'Start 6:00');
  await page.getByRole('button', { name: 'Allow alarms' }).waitFor();
});
