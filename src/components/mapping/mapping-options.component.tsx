import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import {
  resetCorners,
  setFlip,
  setMappingLocked,
} from '@/src/store/mapping.actions';
import { setGridShown, useOutputStore } from '@/src/store/useOutputStore';
import type { MappingQuad } from '@/src/types/mapping.type';
import type { IdentifiedDisplay } from '@/src/types/output.type';

interface MappingOptionsProps {
  display: IdentifiedDisplay;
  mapping: MappingQuad;
}

export function MappingOptions({ display, mapping }: MappingOptionsProps) {
  const { t } = useTranslation('output');
  const isGridShown = useOutputStore(state => state.isGridShown);
  const { outputId, isLocked } = mapping;
  return (
    <>
      <ListRow
        icon="grid"
        title={t('mapping.grid')}
        subtitle={t('mapping.gridHint')}
        toggle={{ value: isGridShown, onChange: setGridShown }}
      />
      <ListRow
        icon="flip-horizontal"
        title={t('mapping.flipHorizontal')}
        subtitle={t('mapping.flipHorizontalHint')}
        isDisabled={isLocked}
        toggle={{
          value: mapping.isFlippedHorizontally,
          onChange: isFlipped =>
            setFlip(outputId, 'isFlippedHorizontally', isFlipped),
        }}
      />
      <ListRow
        icon="flip-vertical"
        title={t('mapping.flipVertical')}
        subtitle={t('mapping.flipVerticalHint')}
        isDisabled={isLocked}
        toggle={{
          value: mapping.isFlippedVertically,
          onChange: isFlipped =>
            setFlip(outputId, 'isFlippedVertically', isFlipped),
        }}
      />
      <ListRow
        icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
        tone={isLocked ? 'warning' : 'primary'}
        title={t('mapping.lock')}
        subtitle={t('mapping.lockHint')}
        toggle={{
          value: isLocked,
          onChange: value => setMappingLocked(outputId, value),
        }}
      />
      <Button
        variant="outline"
        icon="restore"
        label={t('mapping.reset')}
        isDisabled={isLocked}
        onPress={() => resetCorners(display)}
        className="mx-4 mt-4"
      />
    </>
  );
}
