const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');
const markForRemoval = require('./markForRemoval');

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutFirebase(config) {
  return withAndroidManifest(config, (modConfig) => {
    markForRemoval(modConfig.modResults, 'provider', 'com.google.firebase.provider.FirebaseInitProvider');
    markForRemoval(modConfig.modResults, 'service', 'expo.modules.notifications.service.ExpoFirebaseMessagingService');
    return modConfig;
  });
}

/** Every notification is local. This removes the remote push setup that expo-notifications and expo-widgets add. */
module.exports = function withoutRemotePush(config) {
  return withoutFirebase(withoutPushEntitlement(config));
};
