import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

// Naming what goes in leaves out the rest: the keychain, and the tasks and alarms of the old phone.
const JOURNAL = '<include domain="file" path="SQLite"/>';
const ALL_FILES = '<include domain="file" path="."/>';

// A cloud backup is dropped whole above 25 MB, so thumbnails go along only from phone to phone.
const RULES = {
  backup_rules: `<full-backup-content>${JOURNAL}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">${JOURNAL}</cloud-backup>
  <device-transfer>${ALL_FILES}</device-transfer>
</data-extraction-rules>`,
};

/** The backup rules of expo-secure-store leave out every file, so a new phone would start with no history. */
export const withAndroidBackup: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (manifest) => {
      Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
        'android:fullBackupContent': '@xml/backup_rules',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      });
      return manifest;
    }),
    [
      'android',
      async (project) => {
        const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
        await mkdir(folder, { recursive: true });
        for (const [name, xml] of Object.entries(RULES))
          await writeFile(join(folder, `${name}.xml`), `${xml}\n`);
        return project;
      },
    ],
  );
