// Metro evaluates this condition when it bundles, so each platform gets only its own entry.
if (process.env.EXPO_OS === 'web') {
  require('./previewEntry');
} else {
  require('./phoneEntry');
}
