/** Whether the device is on a network, as the system reports it. */
import NetInfo from '@react-native-community/netinfo';

/** Reports the state now and at each change, until the returned function is called. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // Left alone, netinfo polls an outside address to see whether the internet answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
