const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

async function copyRuleFiles(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await cp(path.join(__dirname, 'backup-rules'), xmlDirectory, { recursive: true });
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Replaces the backup rules of expo-secure-store, which leave out the database. */
module.exports = function withAndroidBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', copyRuleFiles]);
  return withAndroidManifest(configWithFiles, referenceRuleFiles);
};
