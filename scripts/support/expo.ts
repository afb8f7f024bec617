import { appFolder, run } from './run';

/** Keeps Expo's tools from asking questions and from calling Expo's servers. */
export const unattendedExpo = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Hermes ships no compiler for Linux on Arm. */
export const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

export function exportApp(platform: 'web' | 'ios' | 'android', folder: string): Promise<boolean> {
  const args = ['export', '--platform', platform, '--output-dir', folder];
  return run('expo', canCompileBytecode ? args : [...args, '--no-bytecode'], {
    cwd: appFolder,
    env: { ...unattendedExpo, NODE_ENV: 'production' },
  });
}
