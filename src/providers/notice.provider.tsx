import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast as ToastController } from 'toastify-react-native';
import { Toast } from '@/src/components/ui/toast.component';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { useNoticeStore, type Notice } from '@/src/store/useNoticeStore';
import { useSheetStore } from '@/src/store/useSheetStore';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const EDGE_MARGIN = 8;

function getDurationMs({ tone, action }: Notice): number {
  const needsResponse = action || tone === 'warning' || tone === 'error';
  return needsResponse ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

function ToastHost() {
  const notice = useNoticeStore(state => state.notice);
  const dock = useSheetStore(state => state.dock);
  const insets = useSafeAreaInsets();
  const { tabBarHeight } = useScreenLayout();

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
      ToastController.show({
        position: Keyboard.isVisible() ? 'top' : 'bottom',
        visibilityTime: getDurationMs(notice),
      });
    }
  }, [notice]);

  // Absolute, so that the library's touchable wrapper has no height and blocks nothing.
  // On the Performance page it stays over the panel, clear of the transport row.
  const renderToast = ({ position }: { position?: string }) =>
    notice && (
      <View
        pointerEvents="box-none"
        className={`absolute items-center px-2 ${position === 'top' ? 'top-0' : 'bottom-0'}`}
        style={
          dock
            ? { left: dock.left, width: dock.width }
            : { left: insets.left, right: insets.right }
        }
      >
        <Toast notice={notice} onDismiss={ToastController.hide} />
      </View>
    );

  return (
    <ToastManager
      useModal={false}
      showProgressBar={false}
      topOffset={insets.top + EDGE_MARGIN}
      bottomOffset={insets.bottom + tabBarHeight + EDGE_MARGIN}
      config={{ default: renderToast }}
    />
  );
}

export function NoticeProvider({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <ToastHost />
    </>
  );
}
