import { servePreviewExport } from '../../dev/scripts/previewExport.mjs';
import { PREVIEW_PORT } from './ports.js';

servePreviewExport(PREVIEW_PORT);
