import { bindRoute, type Route } from '../middleware/route.js';
import { healthContracts } from '../schemas/health.js';
import { checkHealth } from '../services/health.js';

export const healthRoutes: Route[] = [
  bindRoute(healthContracts.getHealth, async (context) => {
    await checkHealth(context);
    return { status: 'ok' as const };
  }),
];
