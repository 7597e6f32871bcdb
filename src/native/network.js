import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` when the connection changes. A sync then finds out if the server answers. */
export function subscribeToChanges(listener) {
  // NetInfo's own reachability check would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let previousType;
  return NetInfo.addEventListener(({ type }) => {
    // Android also reports every change of signal strength.
    if (type !== previousType) {
      previousType = type;
      listener();
    }
  });
}

export function openSocket(url) {
  return new WebSocket(url);
}
