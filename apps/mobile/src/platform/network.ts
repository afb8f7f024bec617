import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Tells `listener` whether the device has a connection, now and at each change. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
