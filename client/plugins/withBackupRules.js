const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await cp(join(__dirname, 'backupRules'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

/** Limits Android's backup and device transfer to the database, which the rules of expo-secure-store would exclude. */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
