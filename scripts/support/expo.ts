import { appFolder, run } from './run';

/** Keeps Expo's tools from asking questions and from calling Expo's servers. */
export const unattendedExpo = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exportApp(platform: 'web' | 'ios' | 'android', folder: string): Promise<boolean> {
  return run('expo', ['export', '--platform', platform, '--output-dir', folder], {
    cwd: appFolder,
    env: { ...unattendedExpo, NODE_ENV: 'production' },
  });
}
