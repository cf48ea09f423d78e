import type NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function connectivityOn(netInfo: typeof NetInfo): Connectivity {
  // By default it polls a Google address, which is blocked in some countries.
  netInfo.configure({
    reachabilityUrl: '',
    reachabilityShouldRun: () => false,
  });
  return {
    watch: listener =>
      // Null means not known yet.
      netInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
