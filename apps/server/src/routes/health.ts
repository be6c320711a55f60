import { checkHealth } from '../commands/checkHealth';
import type { Routes } from './Routes';

export const healthRoutes: Routes = async (server, { context }) => {
  server.get('/health', { logLevel: 'warn' }, () => checkHealth(context));
};
