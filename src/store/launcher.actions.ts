export const loadLauncherItem: (
  itemId: string,
  timeMs: number,
) => void = () => {};
