import NetInfo from '@react-native-community/netinfo';
import { deviceNetwork } from './ApiError';

// Left alone, NetInfo probes a third party. Our own requests tell whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => (deviceNetwork.connected = isConnected !== false));

export const onConnectionChange = (listener: () => void) => NetInfo.addEventListener(listener);
