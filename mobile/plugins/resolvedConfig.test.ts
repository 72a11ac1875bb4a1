import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/tokens';

// Introspection runs every config plugin in memory and writes no native project.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '..'),
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

describe('Android', () => {
  it('raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  it("requests only the network, audio mode and vibration in the app's manifest", () => {
    const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
    const names = permissions
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(names.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  it('declares no background service', () => {
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  it("draws the splash screen in the theme's background colours", () => {
    const $ = { name: 'splashscreen_background' };

    expect(android.colors.resources.color).toContainEqual({ $, _: LIGHT_COLORS.background });
    expect(android.colorsNight.resources.color).toContainEqual({ $, _: DARK_COLORS.background });
  });
});

describe('iOS', () => {
  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has no permission prompt or background mode', () => {
    const keys = Object.keys(ios.infoPlist);

    expect(keys.filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))).toEqual([]);
  });
});
