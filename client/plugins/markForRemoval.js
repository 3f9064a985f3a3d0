const { AndroidConfig } = require('expo/config-plugins');

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Makes the manifest merger drop the tagName element that a library declares for className. */
module.exports = function markForRemoval(manifest, tagName, className) {
  const application = getMainApplicationOrThrow(ensureToolsAvailable(manifest));
  const otherElements = (application[tagName] ?? []).filter((element) => element.$['android:name'] !== className);
  application[tagName] = [...otherElements, { $: { 'android:name': className, 'tools:node': 'remove' } }];
};
