import { t } from 'i18next';
import { getGeneratorName } from '@/src/libs/effect/effect-names';
import type { Playable } from '@/src/types/playable.type';

export function getPlayableName({ type, config }: Playable): string {
  switch (type) {
    case 'camera':
      return t(`playables:camera.names.${config.position}`);
    case 'network':
      return config.name || config.host;
    case 'text':
      return config.text.trim().split('\n')[0] || t('playables:text.title');
    case 'countdown':
      return t('playables:countdown.title');
    case 'generator':
      return getGeneratorName(config.generatorType);
  }
}
