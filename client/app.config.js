const BRAND_GREEN = '#2E7D32';

module.exports = {
  name: 'Thyme Left',
  slug: 'thyme-left',
  version: require('./package.json').version,
  scheme: 'thymeleft',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: { bundleIdentifier: 'app.thymeleft' },
  android: {
    package: 'app.thymeleft',
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/mark.png'),
      monochromeImage: require.resolve('./assets/mark.png'),
      backgroundColor: BRAND_GREEN,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: require.resolve('./assets/mark.png'), imageWidth: 240, backgroundColor: BRAND_GREEN },
    ],
  ],
};
