import type { RootStackParams } from './routes';

// Types the result of `useNavigation()`.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
