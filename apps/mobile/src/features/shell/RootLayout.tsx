import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { onSignOut, queryClient, startCore, useSession, whileSignedIn } from '@/core';
import { startChats } from '@/features/chat';
import { discardOutgoingFiles } from '@/platform/save-file';
import { DialogHost, dismissDialog, ToastHost, useFontsReady } from '@/ui';
import { Routes } from './Routes';

void SplashScreen.preventAutoHideAsync();
onSignOut({ erase: discardOutgoingFiles });

export function RootLayout(): ReactElement | null {
  const fontsReady = useFontsReady();
  const ready = useSession((state) => state.loaded) && fontsReady;

  useEffect(() => startCore(), []);
  useEffect(() => startChats(), []);
  useEffect(() => whileSignedIn(() => dismissDialog), []);
  useEffect(() => discardOutgoingFiles(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <Routes />
      <DialogHost />
      <ToastHost />
    </QueryClientProvider>
  );
}
