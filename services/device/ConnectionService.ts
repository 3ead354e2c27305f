/** Whether the device is on a network, as the system reports it. */
import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo polls an outside address to see whether the internet answers.
// This is done once, since doing it again would drop its listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the state now and at each change, until the returned function is called. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
