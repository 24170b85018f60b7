import { execFileSync } from 'node:child_process';

const configText = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' });
const { ios, android } = JSON.parse(configText)._internal.modResults;

test('iOS asks only for the permissions that the app uses', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSHealthShareUsageDescription',
    // The development launcher adds this one, and removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS has no background audio', () => {
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('audio');
});

test('Android asks only for the permissions that the app uses', () => {
  const declarations: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const permissions = declarations
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.split('.').at(-1));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BILLING',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_BLOOD_GLUCOSE',
    'READ_BLOOD_PRESSURE',
    'READ_DISTANCE',
    'READ_EXERCISE',
    'READ_HEALTH_DATA_HISTORY',
    'READ_HEART_RATE_VARIABILITY',
    'READ_HYDRATION',
    'READ_MENSTRUATION',
    'READ_RESTING_HEART_RATE',
    'READ_SLEEP',
    'READ_WEIGHT',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});
