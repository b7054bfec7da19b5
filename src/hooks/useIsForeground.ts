import { useEffect, useState } from 'react';
import { useServices } from './useServices';

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(
    () => appLifecycle.onForegroundChange(setIsForeground),
    [appLifecycle],
  );
  return isForeground;
}
