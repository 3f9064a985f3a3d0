import { registerRootComponent } from 'expo';
import { createPreviewControls } from './preview/createPreviewControls';
import { Preview } from './preview/Preview';
import './preview/preview.css';

const controls = createPreviewControls();

// Playwright drives the same controls as the dev panel.
window.previewControls = controls;

registerRootComponent(() => <Preview controls={controls} />);
