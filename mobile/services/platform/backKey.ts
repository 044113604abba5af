import { BackHandler } from 'react-native';

/** The latest listener alone hears the key. Returns how to stop listening. */
export function onBackKey(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
