import { checkHealth } from '../handler/maintenanceHandler.js';

export function registerHealthRoutes(server, services) {
  server.get('/health', () => checkHealth(services));
}
