import { debounce } from 'es-toolkit';
import { buildWidgetTimeline } from '../widgets/widgetTimeline';
import { subscribeToValue } from './subscribeToValue';

/**
 * Replaces the widget's timeline after each change to the pantry or the streak, and on each return to the foreground.
 */
export function startWidgetSubscriber({ actions, services, stores, t }) {
  async function updateWidget() {
    const { pantryItems } = stores.pantry.getState();
    const { streak } = stores.progress.getState();
    const { today } = stores.clock.getState();
    await services.widget.setTimeline(buildWidgetTimeline({ pantryItems, streak, today }, t));
  }

  const requestUpdate = debounce(() => updateWidget().catch(actions.privacy.recordError), 0);
  const stopFunctions = [
    subscribeToValue(stores.pantry, (state) => state.pantryItems, requestUpdate),
    subscribeToValue(stores.progress, (state) => state.streak, requestUpdate),
    stores.clock.subscribe(requestUpdate),
    requestUpdate.cancel,
  ];
  requestUpdate();

  return () => stopFunctions.forEach((stopListening) => stopListening());
}
