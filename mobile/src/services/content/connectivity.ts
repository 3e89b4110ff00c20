import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports the current connectivity, then every change. An unknown state counts as online. */
export function subscribeToConnectivity(onChange: (isOnline: boolean) => void): () => void {
  let hasReported = false;

  function reportState({ isConnected }: NetworkState): void {
    hasReported = true;
    onChange(isConnected !== false);
  }

  const subscription = addNetworkStateListener(reportState);
  // Android sends no event to a listener that is added while the device is offline.
  void getNetworkStateAsync()
    .catch((): NetworkState => ({}))
    .then((state) => {
      if (!hasReported) {
        reportState(state);
      }
    });
  return () => subscription.remove();
}
