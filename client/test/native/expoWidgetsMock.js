// Replaces the Swift module of expo-widgets. It follows WidgetObject.swift and LiveActivityFactory.swift.
// Import this file before the library.

/** What iOS keeps outside the app's process. */
export const systemState = {};

export function resetSystemState() {
  Object.assign(systemState, { layoutByName: {}, activities: [], timeline: [], startError: null });
}

class Widget {
  constructor(name, layout) {
    systemState.layoutByName[name] = layout;
  }

  updateTimeline(entries) {
    systemState.timeline = entries;
  }
}

class LiveActivity {
  constructor(fields) {
    Object.assign(this, fields);
  }

  async update(propsJson, staleAtMs) {
    Object.assign(this, { propsJson, staleAtMs });
  }

  /** With any other policy, an ended activity stays on the lock screen. */
  async end(dismissalPolicy) {
    if (dismissalPolicy === 'immediate') {
      systemState.activities = systemState.activities.filter((activity) => activity !== this);
    }
  }
}

class LiveActivityFactory {
  constructor(name, layout) {
    this.name = name;
    systemState.layoutByName[name] = layout;
  }

  start(propsJson, url, staleAtMs) {
    if (systemState.startError) {
      throw systemState.startError;
    }
    systemState.activities.push(new LiveActivity({ name: this.name, propsJson, url, staleAtMs }));
    return systemState.activities.at(-1);
  }

  getInstances() {
    return systemState.activities.filter((activity) => activity.name === this.name);
  }
}

resetSystemState();

globalThis.expo.modules.ExpoWidgets = { Widget, LiveActivityFactory };
