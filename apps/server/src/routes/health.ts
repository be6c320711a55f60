import { checkHealth } from '../commands/checkHealth';
import type { Routes } from './Routes';

export const addHealthRoutes: Routes = async (server, { context }) => {
  server.get('/health', { logLevel: 'warn' }, () => checkHealth(context));
};
