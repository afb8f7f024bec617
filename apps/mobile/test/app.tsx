import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { startSession, useSession } from '@/core';
import { reportReachable } from '@/core/connectivity';
import { device } from './device';
import type { Parent } from './parents';

configure({ asyncUtilTimeout: 20_000 });

// The server and its socket answer in their own time, outside any `act`.
const logError = console.error;
console.error = (...parts) => {
  if (!/not wrapped in act|not configured to support act/.test(String(parts[0]))) {
    logError(...parts);
  }
};

/** Starts the real app, on real timers, at `path`. With a parent, they are already signed in. */
export async function openApp({ as, path = '/' }: { as?: Parent; path?: string } = {}) {
  if (as) await startSession(as);
  await closeApp();
  await render(<ExpoRoot context={getMockContext('./src/app')} location={path} />);
}

/** Forgets what the app held in memory, as when the system ends it. The device keeps its files. */
export async function closeApp() {
  await cleanup();
  useSession.getState().session?.storage.close();
  useSession.setState(useSession.getInitialState());
  reportReachable(true);
}

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
  device.reset();
});

/** Where a sheet repeats the label of a control beneath it, this presses the one on top. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEvent.press(controls.at(-1)!);
}

export async function type(label: string | RegExp, text: string) {
  await fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, text);
}

export async function see(text: string | RegExp) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export const setConnected = (connected: boolean) => act(() => device.setConnected(connected));
