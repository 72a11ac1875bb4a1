import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createPhoneNetwork(): Network {
  // The reachability check would poll a Google host. Without it, `isInternetReachable` is always
  // false on iOS, so only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as online, so that a request can still be tried.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
