import { registerAuthRoutes } from './authController.js';
import { registerHealthRoutes } from './healthController.js';

export const CONTROLLERS = [registerHealthRoutes, registerAuthRoutes];
