import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { blockClickAfterLongPress } from './long-press';
import { ControlPanel } from './control-panel.component';
import { createFakes, type PreviewControls } from './fakes/create-fakes';
import { findControlPanelElement } from './preview-elements';

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

blockClickAfterLongPress();

const { services, controls, panelSections } = createFakes();
window.preview = controls;
createRoot(document.getElementById('app')!).render(<App services={services} />);

const panelElement = findControlPanelElement();
if (panelElement) {
  const container = document.createElement('div');
  panelElement.replaceChildren(container);
  createRoot(container).render(<ControlPanel sections={panelSections} />);
}
