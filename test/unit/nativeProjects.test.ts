import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { dependencies } from '../../package.json';
import { dark, light } from '../../src/theme/palettes';

const FACES = ['Bold', 'Italic', 'Regular', 'SemiBold'];

const read = file => readFileSync(file, 'utf8');
const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tag => tag.startsWith('uses-'),
  }).parse(read(file), true);

describe('Android', () => {
  const RESOURCES = 'android/app/src/main/res';
  const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');

  test("with the libraries' merged in, there are only four permissions", () => {
    const asked = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(file => readXml(file).manifest['uses-permission'] ?? [])
      .concat(manifest['uses-permission']);
    const merged = new Set(asked.map(({ name }) => name));
    asked.forEach(({ name, node }) => node === 'remove' && merged.delete(name));
    expect([...merged].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
    ]);
  });

  test('no camera or microphone is required', () => {
    expect(manifest['uses-feature']).toEqual(
      ['camera', 'camera.autofocus', 'microphone'].map(name => ({
        name: `android.hardware.${name}`,
        required: 'false',
      })),
    );
  });

  test('voices and recognisers can be found', () => {
    expect(manifest.queries.intent.map(({ action }) => action.name)).toEqual([
      'android.intent.action.TTS_SERVICE',
      'android.speech.RecognitionService',
    ]);
  });

  test('records stay out of backups and transfers', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    const exclude = expect.arrayContaining([{ domain: 'database', path: '.' }]);
    expect(readXml(`${RESOURCES}/xml/data_extraction_rules.xml`)).toEqual({
      'data-extraction-rules': {
        'cloud-backup': { exclude },
        'device-transfer': { exclude },
      },
    });
  });

  test('a release has neither clear text nor the debug key', () => {
    // React Native's Gradle plugin fills this in by build type.
    expect(manifest.application.usesCleartextTraffic).toMatch(
      /^\$\{usesCleartextTraffic\}$/,
    );
    const [, release] = /buildTypes {.*release {(.*?)}/s.exec(
      read('android/app/build.gradle'),
    );
    expect(release).not.toContain('debug');
  });

  test.each(FACES)('Inter %s is linked', face => {
    const font = `font/inter_${face.toLowerCase()}`;
    expect(read(`${RESOURCES}/font/inter.xml`)).toContain(`"@${font}"`);
    const source = readFileSync(`src/assets/fonts/Inter-${face}.ttf`);
    expect(source.equals(readFileSync(`${RESOURCES}/${font}.ttf`))).toBe(true);
  });

  test.each([
    ['values', light],
    ['values-night', dark],
  ])("%s has the theme's colours", (folder, { ground, accent }) => {
    const { color } = readXml(`${RESOURCES}/${folder}/colors.xml`).resources;
    expect(
      Object.fromEntries(color.map(one => [one.name, one['#text']])),
    ).toMatchObject({ ground, accent });
  });
});

describe('iOS', () => {
  const info = plist.parse(read('ios/Wayword/Info.plist'));

  test('each use of a protected resource is explained, and there is no other', () => {
    const uses = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );
    expect(uses).toEqual(
      [
        'Camera',
        'LocalNetwork',
        'Microphone',
        'PhotoLibrary',
        'SpeechRecognition',
      ].map(name => `NS${name}UsageDescription`),
    );
    uses.forEach(use => expect(info[use]).toMatch(/^Wayword .+\.$/));
  });

  test('a release has neither clear text nor a background mode', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
    expect(info).not.toHaveProperty('UIBackgroundModes');
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(
      plist.parse(read('ios/Wayword/PrivacyInfo.xcprivacy')),
    ).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('Inter and the privacy manifest are copied into the app', () => {
    expect(info.UIAppFonts).toEqual(FACES.map(face => `Inter-${face}.ttf`));
    const project = read('ios/Wayword.xcodeproj/project.pbxproj');
    for (const file of [...info.UIAppFonts, 'PrivacyInfo.xcprivacy']) {
      expect(project).toContain(`/* ${file} in Resources */,`);
    }
  });
});

test('neither project links FFmpeg', () => {
  expect(read('android/gradle.properties')).toMatch(
    /^disableAudioapiFFmpeg=true$/m,
  );
  expect(read('ios/Podfile')).toMatch(
    /^ENV\['DISABLE_AUDIOAPI_FFMPEG'\] = '1'$/m,
  );
});
