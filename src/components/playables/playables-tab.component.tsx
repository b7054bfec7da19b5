import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PreviewGrid } from '@/src/components/effects/preview-grid.component';
import { EngineView } from '@/src/components/engine/engine-view.component';
import { NetworkInputForm } from '@/src/components/network/network-input-form.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { Tile } from '@/src/components/ui/tile.component';
import { GENERATOR_DEFINITIONS } from '@/src/engine/generators/catalog';
import { useLoadSource } from '@/src/hooks/useLoadSource';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { PLAYABLE_COSTS } from '@/src/libs/budget/budget';
import { getGeneratorName } from '@/src/libs/effect/effect-names';
import { createId } from '@/src/libs/identifier/create-id';
import { createGeneratorPlayable } from '@/src/libs/playable/create-playable';
import { DEFAULT_TEXT_STYLE } from '@/src/libs/playable/text-style';
import type { Playable } from '@/src/types/playable.type';
import { CameraSheet } from './camera-sheet.component';
import { CountdownSheet } from './countdown-sheet.component';
import { TextSheet } from './text-sheet.component';

const ROWS = [
  { type: 'camera', icon: 'camera-outline' },
  { type: 'network', icon: 'access-point-network' },
  { type: 'text', icon: 'format-text' },
  { type: 'countdown', icon: 'timer-outline' },
] as const;

type FormType = (typeof ROWS)[number]['type'];

export function PlayablesTab() {
  const { t } = useTranslation('playables');
  const { isLandscape, isTablet } = useScreenLayout();
  const loadSource = useLoadSource();
  const [openForm, setOpenForm] = useState<FormType | null>(null);
  const closeForm = () => setOpenForm(null);

  /** A form stays open when the budget refuses its playable. */
  function loadPlayable(playable: Playable) {
    if (loadSource({ kind: 'playable', playable })) {
      closeForm();
    }
  }

  const header = (
    <View>
      <View className="flex-row flex-wrap">
        {ROWS.map(({ type, icon }) => (
          <View
            key={type}
            className={isLandscape || isTablet ? 'w-1/2' : 'w-full'}
          >
            <ListRow
              icon={icon}
              title={t(`${type}.title`)}
              subtitle={t(`${type}.subtitle`, { cost: PLAYABLE_COSTS[type] })}
              hasChevron
              onPress={() => setOpenForm(type)}
            />
          </View>
        ))}
      </View>
      <SectionHeader title={t('generators.title')} />
    </View>
  );

  return (
    <>
      <PreviewGrid
        items={GENERATOR_DEFINITIONS}
        minTileWidth={170}
        horizontalPadding={16}
        header={header}
        renderTile={definition => (
          <Tile
            caption={getGeneratorName(definition.type)}
            onPress={() => loadPlayable(createGeneratorPlayable(definition))}
          >
            <EngineView
              target={{ kind: 'generator', generatorType: definition.type }}
              className="flex-1"
            />
          </Tile>
        )}
      />
      <CameraSheet
        isOpen={openForm === 'camera'}
        config={{ position: 'back' }}
        submitLabel={t('camera.load')}
        onSubmit={config =>
          loadPlayable({ id: createId(), type: 'camera', config })
        }
        onClose={closeForm}
      />
      <TextSheet
        isOpen={openForm === 'text'}
        config={{ text: '', ...DEFAULT_TEXT_STYLE }}
        submitLabel={t('text.load')}
        onSubmit={config =>
          loadPlayable({ id: createId(), type: 'text', config })
        }
        onClose={closeForm}
      />
      <CountdownSheet
        isOpen={openForm === 'countdown'}
        config={{ durationSec: 10, endAction: 'hold', ...DEFAULT_TEXT_STYLE }}
        submitLabel={t('countdown.load')}
        onSubmit={config =>
          loadPlayable({ id: createId(), type: 'countdown', config })
        }
        onClose={closeForm}
      />
      {openForm === 'network' && (
        <Sheet title={t('network.title')} onClose={closeForm}>
          <NetworkInputForm
            onSubmit={config =>
              loadPlayable({ id: createId(), type: 'network', config })
            }
          />
        </Sheet>
      )}
    </>
  );
}
