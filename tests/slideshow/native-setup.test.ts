// What the config plugins and the patch leave for the native builds. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import { slideshowText } from '@/lib/tamil/slideshow';
import { EXPO_CLI, EXPO_ENV } from '@/scripts/run-expo';

test('it asks for no microphone, camera, background audio or reading of media', () => {
  const args = [EXPO_CLI, 'config', '--type', 'introspect', '--json'];
  const config = execFileSync(process.execPath, args, { env: EXPO_ENV, encoding: 'utf8' });
  const { ios, android } = JSON.parse(config)._internal.modResults;

  expect(ios.infoPlist.NSPhotoLibraryAddUsageDescription).toBe(slideshowText.savePrompt);
  expect(ios.infoPlist.NSPhotoLibraryUsageDescription).toBe(slideshowText.pickPrompt);
  expect(Object.keys(ios.infoPlist).join()).not.toMatch(/Microphone|Camera/);
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('audio');

  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }: any) => $['tools:node'] !== 'remove')
    .map(({ $ }: any) => $['android:name']);
  expect(asked).toContain('android.permission.WRITE_EXTERNAL_STORAGE');
  expect(asked.join()).not.toMatch(/READ_|RECORD_AUDIO|CAMERA|FOREGROUND_SERVICE|MEDIA_LOCATION/);
});

test('ffmpeg-kit is pointed at binaries that exist', () => {
  const read = (file: string) =>
    fs.readFileSync(`node_modules/ffmpeg-kit-react-native/${file}`, 'utf8');
  expect(read('android/build.gradle')).toContain('io.github.maitrungduc1410:ffmpeg-kit-min:6.0.6');
  expect(read('android/build.gradle')).not.toContain('com.arthenica:');
  expect(read('ffmpeg-kit-react-native.podspec')).toMatch(
    /default_subspec += 'min'.*'ffmpeg-mobile-min', "6.0.6"/s,
  );
});
