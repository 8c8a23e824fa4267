import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const outputDirectory = await mkdtemp(join(tmpdir(), 'pinecap-bundles-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

function runExpo(commandArguments: string[]) {
  return promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd: 'mobile',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.pinecap.example',
    },
  });
}

describe('production bundles', () => {
  // Hermes has no bytecode compiler for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  beforeAll(() =>
    runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeFlags]),
  );

  it.each(['ios', 'android'])(
    '%s contains the app and no module from dev/ or test/',
    async (platform) => {
      const directory = join(outputDirectory, '_expo/static/js', platform);
      const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'))!;
      const { sources } = JSON.parse(await readFile(join(directory, mapName), 'utf8'));
      const ownSources = sources.filter((source: string) => !source.includes('node_modules'));

      expect(ownSources).toContainEqual(expect.stringContaining('mobile/src/app/App.tsx'));
      expect(ownSources.filter((source: string) => /(^|\/)(dev|test)\//.test(source))).toEqual([]);
    },
  );
});

describe('native configuration', async () => {
  const { ios, android } = JSON.parse(
    (await runExpo(['config', '--type', 'introspect', '--json'])).stdout,
  );

  it('iOS asks only for the camera, photos and location while in use', () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        // Expo's dev launcher adds this key, and a build phase that removes it from release builds.
        .filter((key) => key !== 'NSLocalNetworkUsageDescription')
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('iOS allows no arbitrary HTTP loads', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('Android asks for no microphone, background location, overlay or activity permission', () => {
    expect(android.permissions.join()).not.toMatch(
      /RECORD_AUDIO|BACKGROUND_LOCATION|SYSTEM_ALERT_WINDOW|ACTIVITY_RECOGNITION/,
    );
  });
});
