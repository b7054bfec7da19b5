import '@/src/locales/i18n';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/src/components/ui/error-boundary.component';
import { ServicesContext } from '@/src/hooks/useServices';
import { MainNavigator } from '@/src/navigations/MainNavigator';
import { DmxProvider } from '@/src/providers/dmx.provider';
import { EngineProvider } from '@/src/providers/engine.provider';
import { LauncherProvider } from '@/src/providers/launcher.provider';
import { LibraryProvider } from '@/src/providers/library.provider';
import { MidiProvider } from '@/src/providers/midi.provider';
import { NetworkProvider } from '@/src/providers/network.provider';
import { NoticeProvider } from '@/src/providers/notice.provider';
import { OutputProvider } from '@/src/providers/output.provider';
import { PlayableProvider } from '@/src/providers/playable.provider';
import { SheetProvider } from '@/src/providers/sheet.provider';
import { StorageProvider } from '@/src/providers/storage.provider';
import { TempoProvider } from '@/src/providers/tempo.provider';
import type { Services } from '@/src/types/services.type';

/** Outermost first. Each may use the contexts of those before it. */
const PROVIDERS = [
  ErrorBoundary,
  NoticeProvider,
  StorageProvider,
  EngineProvider,
  LibraryProvider,
  PlayableProvider,
  TempoProvider,
  MidiProvider,
  OutputProvider,
  NetworkProvider,
  DmxProvider,
  LauncherProvider,
  SheetProvider,
];

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          {PROVIDERS.reduceRight(
            (children, Provider) => (
              <Provider>{children}</Provider>
            ),
            <MainNavigator />,
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
