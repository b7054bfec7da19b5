/** One row of the preview's control panel. */
export type PanelControl =
  | { kind: 'button'; label: string; onPress: () => void }
  | {
      kind: 'choice';
      label: string;
      options: readonly string[];
      initialValue: string;
      onChange: (value: string) => void;
    }
  | {
      kind: 'range';
      label: string;
      min: number;
      max: number;
      initialValue: number;
      onChange: (value: number) => void;
    };

/** The fakes of one feature. */
export interface FakeGroup<GroupServices> {
  services: GroupServices;
  /** What acceptance tests call, through `window.preview`. */
  controls: object;
  panelControls: PanelControl[];
}
