import { run } from './commands.js';

/**
 * Makes release bundles with Metro. Its cache is in the system's temporary folder and is keyed by
 * content, so every checkout on a machine shares it.
 * @param {string[]} platforms
 * @param {string} folder Emptied first.
 */
export function expoExport(platforms, folder) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  return run(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export', ...targets, '--output-dir', folder],
    { env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}
