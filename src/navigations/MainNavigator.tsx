import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  useIsFocused,
  type Theme,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';
import Sortable from 'react-native-sortables';
import { ErrorBoundary } from '@/src/components/ui/error-boundary.component';
import { SheetHost } from '@/src/components/ui/sheet.component';
import colors from '@/src/libs/theme/colors.json';
import { AboutPage } from '@/src/pages/about.page';
import { AutoBpmPage } from '@/src/pages/auto-bpm.page';
import { DmxPage } from '@/src/pages/dmx.page';
import { LauncherPage } from '@/src/pages/launcher.page';
import { LibraryPage } from '@/src/pages/library.page';
import { MidiPage } from '@/src/pages/midi.page';
import { NetworkPage } from '@/src/pages/network.page';
import { OutputPage } from '@/src/pages/output.page';
import { PerformancePage } from '@/src/pages/performance.page';
import { RecordingsPage } from '@/src/pages/recordings.page';
import { SettingsPage } from '@/src/pages/settings.page';
import { SlideshowPage } from '@/src/pages/slideshow.page';
import { TipPage } from '@/src/pages/tip.page';
import type { MainParamList } from '@/src/types/navigation.type';
import { MainTabBar } from './MainTabBar';

declare global {
  // React Navigation types `useNavigation` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends MainParamList {}
  }
}

const Tab = createBottomTabNavigator<MainParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
  },
};

/** Unmounts its page when another one is in front, which ends the page's scans and previews. */
function SecondaryPageLayout({ children }: PropsWithChildren) {
  return useIsFocused() ? <ErrorBoundary>{children}</ErrorBoundary> : null;
}

/** Each page has its own error boundary, so a failed page leaves the engine and the other pages running. */
export function MainNavigator() {
  return (
    <NavigationContainer theme={THEME}>
      <StatusBar barStyle="light-content" />
      <SheetHost>
        {/* Lets a lifted item leave its list and pass over the tab bar. */}
        <Sortable.PortalProvider>
          <Tab.Navigator
            backBehavior="history"
            screenOptions={{ headerShown: false }}
            tabBar={props => <MainTabBar {...props} />}
          >
            <Tab.Group
              screenLayout={({ children }) => (
                <ErrorBoundary>{children}</ErrorBoundary>
              )}
            >
              <Tab.Screen name="Performance" component={PerformancePage} />
              <Tab.Screen name="Library" component={LibraryPage} />
              <Tab.Screen name="Launcher" component={LauncherPage} />
            </Tab.Group>
            <Tab.Group
              screenLayout={({ children }) => (
                <SecondaryPageLayout>{children}</SecondaryPageLayout>
              )}
            >
              <Tab.Screen name="Settings" component={SettingsPage} />
              <Tab.Screen name="Output" component={OutputPage} />
              <Tab.Screen name="Recordings" component={RecordingsPage} />
              <Tab.Screen name="About" component={AboutPage} />
              <Tab.Screen name="Midi" component={MidiPage} />
              <Tab.Screen name="AutoBpm" component={AutoBpmPage} />
              <Tab.Screen name="Network" component={NetworkPage} />
              <Tab.Screen name="Dmx" component={DmxPage} />
              <Tab.Screen name="Tip" component={TipPage} />
              <Tab.Screen name="Slideshow" component={SlideshowPage} />
            </Tab.Group>
          </Tab.Navigator>
        </Sortable.PortalProvider>
      </SheetHost>
    </NavigationContainer>
  );
}
