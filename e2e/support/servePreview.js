import { servePreviewExport } from '../../dev/scripts/previewExport.mjs';
import { API_URL, PREVIEW_PORT } from './ports.js';

servePreviewExport({ port: PREVIEW_PORT, apiUrl: API_URL });
