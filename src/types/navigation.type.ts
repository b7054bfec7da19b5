/** The three tabs, then the pages that have no tab button. */
export type MainParamList = {
  Performance: undefined;
  Library: undefined;
  Launcher: undefined;
  Settings: undefined;
  Output: undefined;
  Recordings: undefined;
  About: undefined;
  Midi: undefined;
  AutoBpm: undefined;
  Network: undefined;
  Dmx: undefined;
  Tip: undefined;
  Slideshow: undefined;
};
