import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';
import configPlugins from 'expo/config-plugins.js';

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;

const read = (file) => readFileSync(file, 'utf8');
const readXml = (file) => configPlugins.XML.parseXMLAsync(read(file));
const nameOf = (element) => element.$['android:name'];
const kotlin = (name) => read(`${MAIN}/java/app/sobriety/tracker/${name}.kt`);

const { expo } = JSON.parse(read('app.json'));
const { version, dependencies, devDependencies } = JSON.parse(read('package.json'));
const gradle = read('android/app/build.gradle');
const { manifest } = await readXml(`${MAIN}/AndroidManifest.xml`);
const [application] = manifest.application;
const [activity] = application.activity;

test('the Android app has the name, version and link scheme of the package', async () => {
  const { resources } = await readXml(`${RES}/values/strings.xml`);
  const schemes = activity['intent-filter'].flatMap(({ data = [] }) => data);

  assert.equal(resources.string.find(({ $ }) => $.name === 'app_name')._, expo.name);
  assert.ok(gradle.includes(`versionName "${version}"`));
  assert.deepEqual(
    schemes.map(({ $ }) => $['android:scheme']),
    [expo.scheme],
  );
});

test('Android is asked only for the permissions the app uses, whatever its libraries add', async () => {
  const manifests = Object.keys({ ...dependencies, ...devDependencies })
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file));
  const libraries = await Promise.all(manifests.map(readXml));
  const asked = [{ manifest }, ...libraries].flatMap(
    (xml) => xml.manifest['uses-permission'] ?? [],
  );
  const removed = asked.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const merged = new Set(asked.map(nameOf).filter((name) => !removed.includes(name)));

  assert.deepEqual([...merged].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.WAKE_LOCK',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.android.vending.BILLING',
  ]);
  const storage = asked.find((element) => nameOf(element).endsWith('WRITE_EXTERNAL_STORAGE'));
  assert.equal(storage.$['android:maxSdkVersion'], '29');
});

test('the Android app can find a dialler, a text app and a browser', () => {
  const schemes = manifest.queries[0].intent.map(({ data }) => data[0].$['android:scheme']);
  assert.deepEqual(schemes, ['tel', 'sms', 'https']);
});

test('nothing goes into an Android backup, a device transfer or the recents preview', async () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.match(kotlin('MainActivity'), /setRecentsScreenshotEnabled\(false\)/);

  const rules = await readXml(`${RES}/xml/data_extraction_rules.xml`);
  for (const route of ['cloud-backup', 'device-transfer']) {
    const [{ exclude }] = rules['data-extraction-rules'][route];
    const excluded = exclude.filter(({ $ }) => $.path === '.').map(({ $ }) => $.domain);
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      assert.ok(excluded.includes(domain), `${route} keeps ${domain}`);
    }
  }
});

test('the activity survives a payment check and a change of theme, and resizes for the keyboard', () => {
  assert.equal(activity.$['android:launchMode'], 'singleTop');
  assert.ok(activity.$['android:configChanges'].split('|').includes('uiMode'));
  assert.equal(activity.$['android:windowSoftInputMode'], 'adjustResize');
});

test("the notification channel that the app creates is Firebase's default", () => {
  const settings = JSON.parse(read('firebase.json'))['react-native'];
  assert.equal(settings.messaging_android_notification_channel_id, 'general');
  assert.match(kotlin('MainApplication'), /NotificationChannel\("general",/);
});

test('an Android release has no debug key and no cleartext', () => {
  assert.doesNotMatch(gradle, /signingConfigs\.debug|debug\.keystore|Password ["']/);
  assert.match(gradle, /signingConfig = signingConfigs\.findByName\("release"\)/);
  assert.equal(application.$['android:usesCleartextTraffic'], '${usesCleartextTraffic}');
});

test("Firebase's Gradle plugin is the version it asks for, and applies only with its file", () => {
  const { sdkVersions } = JSON.parse(read('node_modules/@react-native-firebase/app/package.json'));
  const plugin = `com.google.gms:google-services:${sdkVersions.android.gmsGoogleServicesGradle}`;

  assert.ok(read('android/build.gradle').includes(plugin));
  assert.match(gradle, /if \(file\("google-services.json"\).exists\(\)\) {\s+apply plugin/);
  assert.match(read('android/.gitignore'), /^google-services\.json$/m);
});

test('every Android resource parses, and every one that is referred to exists', async () => {
  const defined = new Set();
  const sources = [
    read(`${MAIN}/AndroidManifest.xml`),
    kotlin('MainActivity'),
    kotlin('MainApplication'),
  ];

  for (const folder of readdirSync(RES)) {
    const [type] = folder.split('-');
    for (const file of readdirSync(`${RES}/${folder}`)) {
      const { name, ext } = path.parse(file);
      defined.add(`${type}/${name}`);
      if (ext !== '.xml') continue;

      sources.push(read(`${RES}/${folder}/${file}`));
      const { resources = {} } = await readXml(`${RES}/${folder}/${file}`);
      for (const [kind, values] of Object.entries(resources)) {
        for (const { $ } of values) defined.add(`${kind}/${$.name}`);
      }
    }
  }

  // Names that start with abc_ are AppCompat's.
  const references = [...sources.join('\n').matchAll(/(?:@|\bR\.)(\w+)[/.](?!abc_)(\w+)/g)].map(
    ([, type, name]) => `${type}/${name}`,
  );
  assert.ok(references.includes('mipmap/ic_launcher_monochrome'));
  assert.deepEqual(
    references.filter((reference) => !defined.has(reference)),
    [],
  );
});
