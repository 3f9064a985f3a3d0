import { createFakeStore } from './createFakeStore';

/** Records the latest timeline. */
export function createFakeWidget() {
  const store = createFakeStore('widget', { timeline: [] });

  return { setTimeline: async (timeline) => store.setState({ timeline }), store };
}
