const { withAndroidManifest } = require('expo/config-plugins');
const markForRemoval = require('./markForRemoval');

const TRANSPORT_SERVICES = [
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
];

/**
 * ML Kit, which scans barcodes on Android, has no opt-out for its usage metrics. This removes their upload services.
 */
module.exports = function withoutGoogleTelemetry(config) {
  return withAndroidManifest(config, (modConfig) => {
    TRANSPORT_SERVICES.forEach((className) => markForRemoval(modConfig.modResults, 'service', className));
    return modConfig;
  });
};
