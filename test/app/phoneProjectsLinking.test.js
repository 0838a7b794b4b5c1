import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import test from 'node:test';

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));
const { dependencies, devDependencies } = readJson('package.json');
const libraries = Object.keys({ ...dependencies, ...devDependencies });

// React Native itself is built by the projects, not autolinked.
const nativeLibraries = libraries.filter(
  (name) => name !== 'react-native' && existsSync(`node_modules/${name}/android/build.gradle`),
);

function autolink(command, platform) {
  const args = ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

for (const [platform, expoPlatform] of [
  ['android', 'android'],
  ['ios', 'apple'],
]) {
  test(`autolinking finds the ${platform} project and every native library`, () => {
    const config = autolink('react-native-config', platform);
    const linked = [
      ...Object.keys(config.dependencies),
      ...autolink('resolve', expoPlatform).modules.map(({ packageName }) => packageName),
    ];

    assert.equal(config.project[platform].sourceDir, path.resolve(platform));
    assert.ok(nativeLibraries.includes('react-native-purchases'));
    assert.deepEqual(
      nativeLibraries.filter((name) => !linked.includes(name)),
      [],
    );
  });
}

test('codegen writes bindings for every library that declares a spec', (t) => {
  const output = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  t.after(() => rmSync(output, { recursive: true }));

  // -f keeps React Native's own bindings out of node_modules; TMPDIR catches codegen's leftovers.
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  execFileSync(process.execPath, [script, '-p', '.', '-t', 'all', '-o', output, '-f'], {
    env: { ...process.env, TMPDIR: output },
  });

  const specs = nativeLibraries
    .map((name) => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter((spec) => spec && !spec.includesGeneratedCode)
    .map(({ name }) => name);
  assert.ok(specs.includes('AsyncStorageSpec'));

  for (const folder of ['android', 'build/generated/ios']) {
    const written = readdirSync(path.join(output, folder), { recursive: true }).join('\n');
    assert.deepEqual(
      specs.filter((name) => !written.includes(name)),
      [],
      folder,
    );
  }
});

test('Firebase knows every key in firebase.json, and stays silent until the person opts in', () => {
  const settings = readJson('firebase.json')['react-native'];
  const schema = readJson('node_modules/@react-native-firebase/app/firebase-schema.json');

  for (const key of Object.keys(settings)) {
    assert.ok(key in schema.properties['react-native'].properties, key);
  }
  assert.equal(settings.app_data_collection_default_enabled, false);
  assert.equal(settings.messaging_auto_init_enabled, false);
  assert.equal(settings.messaging_ios_auto_register_for_remote_messages, false);
  assert.equal(settings.analytics_collection_deactivated, true);
});
