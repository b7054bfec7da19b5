import { createRoot, type Root } from 'react-dom/client';
import { createDeviceSetting } from '@/dev/fakes/core/device-setting';
import { getExternalDisplayElement } from '@/dev/preview-elements';
import { ExternalOutput } from '@/src/components/output/external-output.component';
import { createSignal } from '@/src/libs/events/signal';
import { createId } from '@/src/libs/identifier/create-id';
import type { Display, Output } from '@/src/types/output.type';
import { DISPLAY_MODELS, type DisplayModelName } from './display-models';

export interface FakeOutput extends Output {
  getPluggedModels(): DisplayModelName[];
  /** They stay plugged across a relaunch. Each connection gets a new system id. */
  setPluggedModels(modelNames: DisplayModelName[]): void;
}

export function createFakeOutput(): FakeOutput {
  const pluggedModels = createDeviceSetting<DisplayModelName[]>('displays', []);
  const displaysChange = createSignal<[Display[]]>();
  let displaysByModel = new Map<DisplayModelName, Display>();
  let shownRoot: { systemId: string; root: Root } | null = null;

  const listDisplays = () => [...displaysByModel.values()];

  function hideOutput() {
    const root = shownRoot?.root;
    shownRoot = null;
    // React refuses to unmount one root while it commits another.
    queueMicrotask(() => root?.unmount());
    getExternalDisplayElement().replaceChildren();
  }

  function showOutput(systemId: string) {
    const display = listDisplays().find(item => item.systemId === systemId);
    if (!display || shownRoot?.systemId === systemId) {
      return;
    }
    hideOutput();
    const { width, height } = display.nativeSize;
    const container = document.createElement('div');
    container.style.cssText = `display: flex; width: 100%; aspect-ratio: ${width} / ${height}`;
    getExternalDisplayElement().replaceChildren(container);
    shownRoot = { systemId, root: createRoot(container) };
    shownRoot.root.render(
      <ExternalOutput pixelWidth={width} pixelHeight={height} />,
    );
  }

  function setPluggedModels(modelNames: DisplayModelName[]) {
    pluggedModels.setValue(modelNames);
    displaysByModel = new Map(
      modelNames.map(name => [
        name,
        displaysByModel.get(name) ?? {
          ...DISPLAY_MODELS[name],
          systemId: createId(),
        },
      ]),
    );
    displaysChange.emit(listDisplays());
  }

  setPluggedModels(pluggedModels.getValue());
  return {
    listDisplays,
    onDisplaysChange: displaysChange.addListener,
    showOutput,
    hideOutput,
    getPluggedModels: pluggedModels.getValue,
    setPluggedModels,
  };
}
