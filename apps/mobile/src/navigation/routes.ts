import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';

export type DrawerParams = {
  /** Parameters replace the filters: by the tag named `tag`, or by none. Without parameters, the filters stay. */
  Library: { tag?: string } | undefined;
  Tags: undefined;
  Reminders: { tab: 'upcoming' | 'past' } | undefined;
  Automations: undefined;
  Team: { teamId: string } | undefined;
  Import: undefined;
  Trash: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  CheckEmail: { email: string };
  SignInLink: { token: string };
  Onboarding: undefined;
  Main: NavigatorScreenParams<DrawerParams> | undefined;
  Search: undefined;
  ItemDetail: { itemId: string; matchedWords?: string[] };
  PhotoViewer: { itemId: string; matchedWords?: string[] };
  PdfViewer: { itemId: string };
  Reader: { itemId: string };
  /** `teamId` is the team from whose screen the tag was opened. */
  SharedTag: { tagId: string; teamId?: string };
  SharedItem: { tagId: string; itemId: string };
  JoinTeam: { inviteToken: string };
  ReceiptTable: { automationId: string };
  ImportDetail: { importId: string };
  DesktopSaving: undefined;
  Timezone: undefined;
  LinkMessenger: undefined;
  /** `isCheckoutReturn` is set when the payment provider's page sends the user back. */
  Upgrade: { isCheckoutReturn?: boolean } | undefined;
};

type AppParams = RootStackParams & DrawerParams;

export interface ScreenProps<Name extends keyof AppParams> {
  route: RouteProp<AppParams, Name>;
}

type RootStack = ReturnType<typeof createNativeStackNavigator<RootStackParams>>;

// Types the result of `useNavigation()`.
declare module '@react-navigation/native' {
  interface RootNavigator extends RootStack {}
}
