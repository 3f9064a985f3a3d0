import { toLocalInstant } from '@thyme-left/domain/dates';
import * as Widgets from 'expo-widgets';
import { KitchenWidget } from '../widgets/ios/KitchenWidget';
import { WIDGET_COLORS_BY_SCHEME } from '../widgets/ios/layoutColors';
import { WIDGET_NAME } from '../widgets/widgetTimeline';

/** The iOS adapter. On Android, widget.android.js replaces this file. */
export function createWidget() {
  const widget = Widgets.createWidget(WIDGET_NAME, KitchenWidget);

  /** Replaces the stored timeline. WidgetKit shows each entry from the local midnight of its date. */
  async function setTimeline(timeline) {
    widget.updateTimeline(
      timeline.map((entry) => ({
        date: toLocalInstant(entry.date),
        props: { entry, colorsByScheme: WIDGET_COLORS_BY_SCHEME },
      })),
    );
  }

  return { setTimeline };
}
