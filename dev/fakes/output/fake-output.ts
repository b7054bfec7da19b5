import type { Root } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { createDeviceSetting } from '@/dev/fakes/core/device-setting';
import { getExternalDisplayElement } from '@/dev/preview-elements';
import { ExternalOutput } from '@/src/components/output/external-output.component';
import { createSignal } from '@/src/libs/events/signal';
import { createId } from '@/src/libs/identifier/create-id';
import {
  EXTERNAL_OUTPUT_COMPONENT,
  type Display,
  type ExternalOutputProps,
  type Output,
} from '@/src/types/output.type';
import { DISPLAY_MODELS, type DisplayModelName } from './display-models';

export interface FakeOutput extends Output {
  getPluggedModels(): DisplayModelName[];
  /** They stay plugged across a relaunch. Each connection gets a new system id. */
  setPluggedModels(modelNames: DisplayModelName[]): void;
}

/** Unlike `createRoot`, `runApplication` also adds the style sheet to the container's document. */
function mountOutput(
  rootTag: HTMLElement,
  initialProps: ExternalOutputProps,
): Root {
  // react-native-web returns the root, which React Native's types omit.
  return AppRegistry.runApplication(EXTERNAL_OUTPUT_COMPONENT, {
    rootTag,
    initialProps,
  }) as unknown as Root;
}

export function createFakeOutput(): FakeOutput {
  AppRegistry.registerComponent(
    EXTERNAL_OUTPUT_COMPONENT,
    () => ExternalOutput,
  );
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
    shownRoot = {
      systemId,
      root: mountOutput(container, { pixelWidth: width, pixelHeight: height }),
    };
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
