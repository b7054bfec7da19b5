import { savePreset } from '@/src/store/preset.actions';
import { useEngine } from './useEngine';
import { useServices } from './useServices';

export function useSavePreset(): (
  channelId: string,
  name: string,
) => Promise<void> {
  const engine = useEngine();
  const services = useServices();
  return (channelId, name) => savePreset(channelId, name, services, engine);
}
