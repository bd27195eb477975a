import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useOptionalAccount } from '../data/hooks/useAccount';
import { usePreference } from '../data/hooks/usePreference';
import { CheckEmailScreen } from '../features/auth/CheckEmailScreen';
import { SignInLinkScreen } from '../features/auth/SignInLinkScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { UpgradeScreen } from '../features/billing/UpgradeScreen';
import { ItemDetailScreen } from '../features/detail/ItemDetailScreen';
import { PdfViewerScreen } from '../features/detail/PdfViewerScreen';
import { PhotoViewerScreen } from '../features/detail/PhotoViewerScreen';
import { ImportDetailScreen } from '../features/imports/ImportDetailScreen';
import { LinkMessengerScreen } from '../features/onboarding/LinkMessengerScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { ReaderScreen } from '../features/reader/ReaderScreen';
import { ReceiptTableScreen } from '../features/receipts/ReceiptTableScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { DesktopSavingScreen } from '../features/settings/DesktopSavingScreen';
import { TimezoneScreen } from '../features/settings/timezone/TimezoneScreen';
import { SharedItemScreen } from '../features/sharing/SharedItemScreen';
import { SharedTagScreen } from '../features/sharing/SharedTagScreen';
import { JoinTeamScreen } from '../features/teams/JoinTeamScreen';
import type { RootStackParams } from '../navigation/routes';
import { durations } from '../ui';
import { useIncomingLinks } from './links/useIncomingLinks';
import { MainNavigator } from './MainNavigator';

const FADE_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', animationDuration: durations.short };

/** A modal's transition without `presentation: 'modal'`, whose view controller covers sheets and toasts on iOS. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: durations.long,
  animationMatchesGesture: true,
};

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const account = useOptionalAccount();
  const [isOnboardingDone] = usePreference('isOnboardingDone');
  useIncomingLinks();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!account && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
        </>
      )}
      {account && !isOnboardingDone && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {account && isOnboardingDone && (
        <Stack.Group navigationKey={account.id}>
          <Stack.Screen name="Main" component={MainNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} options={FADE_OPTIONS} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} getId={({ params }) => params.itemId} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={FADE_OPTIONS} />
          <Stack.Screen name="PdfViewer" component={PdfViewerScreen} options={FADE_OPTIONS} />
          <Stack.Screen name="Reader" component={ReaderScreen} />
          <Stack.Screen name="SharedTag" component={SharedTagScreen} />
          <Stack.Screen name="SharedItem" component={SharedItemScreen} />
          <Stack.Screen name="JoinTeam" component={JoinTeamScreen} getId={({ params }) => params.inviteToken} />
          <Stack.Screen name="ReceiptTable" component={ReceiptTableScreen} />
          <Stack.Screen name="ImportDetail" component={ImportDetailScreen} />
          <Stack.Screen name="DesktopSaving" component={DesktopSavingScreen} />
          <Stack.Screen name="Timezone" component={TimezoneScreen} />
          <Stack.Screen name="LinkMessenger" component={LinkMessengerScreen} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} options={MODAL_OPTIONS} />
        </Stack.Group>
      )}
      {/* A new `navigationKey` removes this screen once its link has signed in. */}
      <Stack.Screen name="SignInLink" component={SignInLinkScreen} navigationKey={account?.id ?? 'signedOut'} />
    </Stack.Navigator>
  );
}
