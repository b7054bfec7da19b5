import type { CoreFakes } from './core/core-fakes';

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
export interface FakeGroup<GroupServices, Controls> {
  services: GroupServices;
  /** What acceptance tests call, through `window.preview`. */
  controls: Controls;
  panelControls: PanelControl[];
}

export type FakeGroupFactory<GroupServices, Controls> = (
  core: CoreFakes,
) => FakeGroup<GroupServices, Controls>;
