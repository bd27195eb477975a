import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { DrawerParams } from './routes';

/** Returns `openDrawerScreen`, which pops the stack back to the drawer and shows one of the drawer's screens. */
export function useDrawerNavigation(): (destination: NavigatorScreenParams<DrawerParams>) => void {
  const navigation = useNavigation();
  return (destination) => navigation.navigate('Main', destination, { pop: true });
}
