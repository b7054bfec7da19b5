import { Portal, PortalHost } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { useSheetStore } from '@/src/store/useSheetStore';
import { ErrorBoundary } from './error-boundary.component';
import { IconButton } from './icon-button.component';
import { SheetFrame } from './sheet-frame.component';

const SHEET_HOST_NAME = 'sheets';

interface SheetProps {
  title: string;
  /** Called after the user dismissed the sheet or left its page. The parent then unmounts it. */
  onClose: () => void;
  /** Keeps a docked sheet at the height of its content, for menus and confirmations. */
  isCompact?: boolean;
  /** False when the children contain their own scrolling list. The sheet then takes its full height. */
  isScrollable?: boolean;
  /** Beside the close button. */
  headerRight?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
}

/** Open while it is mounted. */
export function Sheet({
  title,
  onClose,
  isCompact = false,
  isScrollable = true,
  headerRight,
  footer,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  // Undefined for a sheet inside another sheet, which closes with its parent.
  const pageNavigation = useContext(NavigationContext);
  useEffect(
    () => pageNavigation?.addListener('blur', onClose),
    [onClose, pageNavigation],
  );

  const content = <ErrorBoundary>{children}</ErrorBoundary>;
  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <SheetFrame
        label={title}
        isCompact={isCompact}
        isFullHeight={!isScrollable}
        onClose={onClose}
        renderHeader={dismissSheet => (
          <View className="flex-row items-center pl-4 pr-1">
            <Text
              role="heading"
              numberOfLines={2}
              className="flex-1 text-lg font-bold leading-6 text-typography"
            >
              {title}
            </Text>
            {headerRight}
            <IconButton
              icon="close"
              label={t('close')}
              onPress={dismissSheet}
            />
          </View>
        )}
      >
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow px-4 pb-4"
          >
            {content}
          </ScrollView>
        ) : (
          <View className="flex-1 px-4">{content}</View>
        )}
        {footer && <View className="px-4 pb-3 pt-2">{footer}</View>}
      </SheetFrame>
    </Portal>
  );
}

/** Draws the open sheets over `children`, which screen readers then skip. */
export function SheetHost({ children }: PropsWithChildren) {
  const hasOpenSheet = useSheetStore(state => state.openSheetIds.length > 0);
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost name={SHEET_HOST_NAME} />
    </View>
  );
}
