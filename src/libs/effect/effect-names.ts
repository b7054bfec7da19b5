import { t } from 'i18next';

/** A type that this version does not know is shown as it is stored. */
export function getEffectName(effectType: string): string {
  return t(`effects:effectNames.${effectType}`, { defaultValue: effectType });
}

export function getGeneratorName(generatorType: string): string {
  return t(`effects:generatorNames.${generatorType}`, {
    defaultValue: generatorType,
  });
}

export function getParameterName(parameterName: string): string {
  return t(`effects:parameterNames.${parameterName}`, {
    defaultValue: parameterName,
  });
}
