import NetInfo, {useNetInfo} from '@react-native-community/netinfo';

/** Call before rendering: a later call disconnects hooks that are already mounted. */
export function configureNetworkMonitor(apiBaseUrl: string): void {
  // By default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    reachabilityTest: async response => response.status === 204,
    useNativeReachability: false,
  });
}

/** Whether the backend is reachable. True until a probe says otherwise. */
export function useIsOnline(): boolean {
  const {isConnected, isInternetReachable} = useNetInfo();
  return isConnected !== false && isInternetReachable !== false;
}
