import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LauncherStrip } from '@/src/components/launcher/launcher-strip.component';
import { ChannelStrip } from '@/src/components/performance/channel-strip.component';
import { ControlPanel } from '@/src/components/performance/control-panel.component';
import { MasterPreview } from '@/src/components/performance/master-preview.component';
import { TransportRow } from '@/src/components/performance/transport-row.component';
import { usePerformanceLayout } from '@/src/hooks/usePerformanceLayout';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { PAGE_MARGIN, STAGE_GAP } from '@/src/libs/layout/performance-layout';
import { setSheetDock } from '@/src/store/useSheetStore';

export function PerformancePage() {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet } = useScreenLayout();
  const { stageWidth, tileSize, previewSize, sheetDock } =
    usePerformanceLayout();

  useEffect(() => {
    if (isFocused) {
      setSheetDock(sheetDock);
      return () => setSheetDock(null);
    }
  }, [isFocused, sheetDock]);

  return (
    <View
      className={`flex-1 bg-background ${isLandscape ? 'flex-row' : ''}`}
      style={{
        paddingTop: insets.top + STAGE_GAP,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View
        style={{
          width: stageWidth,
          gap: STAGE_GAP,
          marginHorizontal: PAGE_MARGIN,
          marginBottom: STAGE_GAP,
        }}
      >
        <ChannelStrip
          width={stageWidth}
          tileSize={tileSize}
          isLive={isFocused}
        />
        <MasterPreview size={previewSize} isLive={isFocused} />
        <TransportRow />
        {isTablet && <LauncherStrip />}
      </View>
      <View
        className={`flex-1 overflow-hidden bg-surface ${isLandscape ? 'mb-2 mr-3 rounded-2xl' : 'rounded-t-[20px]'}`}
      >
        <ControlPanel />
      </View>
    </View>
  );
}
