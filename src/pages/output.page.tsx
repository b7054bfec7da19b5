import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MappingEditor } from '@/src/components/mapping/mapping-editor.component';
import { MappingOptions } from '@/src/components/mapping/mapping-options.component';
import { DisplayList } from '@/src/components/output/display-list.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { Page } from '@/src/components/ui/page.component';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import {
  selectActiveMapping,
  setGridShown,
  useOutputStore,
} from '@/src/store/useOutputStore';

const SIDE_PANEL_WIDTH = 340;
/** The header, the arrow buttons and the hint, which share the editor's column in landscape. */
const LANDSCAPE_RESERVED_HEIGHT = 136;

export function OutputPage() {
  const { t } = useTranslation('output');
  const display = useOutputStore(state => state.activeDisplay);
  const mapping = useOutputStore(selectActiveMapping);
  const { width, height, isLandscape } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const safeHeight = height - insets.top - insets.bottom;

  // A forgotten grid would stay in front of the audience.
  useEffect(() => () => setGridShown(false), []);

  if (!display || !mapping) {
    return (
      <Page title={t('title')}>
        <EmptyState
          icon="projector-off"
          title={t('empty.title')}
          hint={t('empty.hint')}
        />
      </Page>
    );
  }

  const maxSize = isLandscape
    ? {
        width: safeWidth - SIDE_PANEL_WIDTH,
        height: safeHeight - LANDSCAPE_RESERVED_HEIGHT,
      }
    : { width: safeWidth, height: safeHeight / 2 };
  // The key ends a drag when the output changes under the finger.
  const editor = (
    <MappingEditor
      key={display.outputId}
      display={display}
      mapping={mapping}
      maxSize={maxSize}
    />
  );
  const options = <MappingOptions display={display} mapping={mapping} />;

  if (isLandscape) {
    return (
      <Page title={t('title')} isFullWidth isScrollable={false}>
        <View className="flex-1 flex-row">
          <View className="flex-1 justify-center">{editor}</View>
          <View className="bg-surface" style={{ width: SIDE_PANEL_WIDTH }}>
            <ScrollView contentContainerClassName="pb-4">
              <DisplayList />
              {options}
            </ScrollView>
          </View>
        </View>
      </Page>
    );
  }
  return (
    <Page title={t('title')} isFullWidth>
      <DisplayList />
      {editor}
      {options}
    </Page>
  );
}
