import { BackHandler } from 'react-native';

/** Android's Back. `listener` answers whether it has dealt with the press. */
export function watchBackButton(listener: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}
