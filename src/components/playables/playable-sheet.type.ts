export interface PlayableSheetProps<Config> {
  /** The form stays mounted while this is false, so closing the sheet keeps what was typed. */
  isOpen: boolean;
  config: Config;
  submitLabel: string;
  onSubmit: (config: Config) => void;
  onClose: () => void;
}
