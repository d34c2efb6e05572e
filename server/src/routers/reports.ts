import { getClientNetwork } from '../middleware/clientNetwork.js';
import { bindRoute, type Route } from '../middleware/route.js';
import { reportContracts } from '../schemas/reports.js';
import { createReport } from '../services/reports.js';

export const reportRoutes: Route[] = [
  bindRoute(reportContracts.createReport, (context, { body, user, headers, request }) =>
    createReport(context, body, {
      user,
      itemToken: headers['x-item-token'],
      deviceId: headers['x-device-id'],
      network: getClientNetwork(request),
    }),
  ),
];
