import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  Text,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button.component';
import type { IconName } from './icon.component';
import { MAX_FONT_SCALE } from './text-styles';

interface PageAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface PageProps {
  title: string;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  action?: PageAction;
  /** False when the children contain their own scrolling list. */
  isScrollable?: boolean;
  /** Lifts the limit on the content's width, for grids. */
  isFullWidth?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
}

function PageHeader({ title, isTab, action }: PageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  /** The history lists a page once, so a link to Performance can leave nothing before this page. */
  function leavePage() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.navigate('Performance');
    }
  }

  return (
    <View
      className="bg-primary"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {isFocused && <StatusBar barStyle="dark-content" />}
      <View className="h-12 flex-row items-center px-1.5">
        <View className="w-11">
          {!isTab && (
            <IconButton
              icon="chevron-left"
              size={28}
              color="background"
              label={t('back')}
              onPress={leavePage}
            />
          )}
        </View>
        <Text
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1 text-center text-[22px] font-bold text-background"
        >
          {title}
        </Text>
        <View className="w-11">
          {action && <IconButton {...action} size={24} color="background" />}
        </View>
      </View>
    </View>
  );
}

export function Page({
  title,
  isTab = false,
  action,
  isScrollable = true,
  isFullWidth = false,
  footer,
  children,
}: PropsWithChildren<PageProps>) {
  const insets = useSafeAreaInsets();
  const widthClasses = `w-full self-center ${isFullWidth ? '' : 'max-w-[680px]'}`;
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <PageHeader title={title} isTab={isTab} action={action} />
        <View
          className="flex-1"
          style={{
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: isTab ? 0 : insets.bottom,
          }}
        >
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow"
            >
              <View className={`grow pb-6 ${widthClasses}`}>{children}</View>
            </ScrollView>
          ) : (
            <View className={`flex-1 ${widthClasses}`}>{children}</View>
          )}
          {footer && (
            <View className={`px-4 py-3 ${widthClasses}`}>{footer}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
