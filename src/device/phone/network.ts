import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo polls an address of Google's, which says nothing about reaching our server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  let told: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    // When the system cannot tell, trying the server is the only way to find out.
    const connected = isConnected ?? true;
    // Android also reports each change of signal strength.
    if (connected === told) return;
    told = connected;
    onChange(connected);
  });
}
