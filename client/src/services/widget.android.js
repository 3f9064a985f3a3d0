import { toCalendarDate } from '@thyme-left/domain/dates';
import { File, Paths } from 'expo-file-system';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { createI18n } from '../locales/createI18n';
import { KitchenWidget } from '../widgets/android/KitchenWidget';
import { WIDGET_NAME, buildWidgetTimeline, findTimelineEntry } from '../widgets/widgetTimeline';

const TIMELINE_FILE_NAME = 'widget-timeline.json';

/** Android has no widget timelines, so a background task draws the current entry of a stored one at each update. */
export function createWidget({ clock }) {
  const timelineFile = new File(Paths.document, TIMELINE_FILE_NAME);
  const getToday = () => toCalendarDate(clock.now());

  function renderTimeline(timeline) {
    const entry = findTimelineEntry(timeline, getToday());
    return {
      light: <KitchenWidget entry={entry} colors={LIGHT_THEME.colors} />,
      dark: <KitchenWidget entry={entry} colors={DARK_THEME.colors} />,
    };
  }

  /** The widget can be added before the app is first opened. */
  function readTimeline() {
    return timelineFile.exists
      ? JSON.parse(timelineFile.textSync())
      : buildWidgetTimeline({ pantryItems: [], streak: null, today: getToday() }, createI18n().t);
  }

  async function setTimeline(timeline) {
    timelineFile.write(JSON.stringify(timeline));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => renderTimeline(timeline) });
  }

  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(renderTimeline(readTimeline())));

  return { setTimeline };
}
