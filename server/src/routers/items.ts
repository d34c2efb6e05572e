import { getClientNetwork } from '../middleware/clientNetwork.js';
import { bindRoute, type Route } from '../middleware/route.js';
import { itemContracts } from '../schemas/items.js';
import { extendBoard, replaceSegments } from '../services/boards.js';
import { waitForItemChange } from '../services/itemChanges.js';
import { deleteItem, getItem, listOwnedItems } from '../services/items.js';
import { lookUpItem } from '../services/lookup.js';
import { publishItem } from '../services/publishing.js';

export const itemRoutes: Route[] = [
  bindRoute(itemContracts.lookUpItem, (context, { body, headers, user, request }) =>
    lookUpItem(context, {
      phrase: body.phrase,
      user,
      client: { network: getClientNetwork(request), deviceId: headers['x-device-id'] },
    }),
  ),

  bindRoute(
    itemContracts.waitForItemChange,
    (context, { params, query, headers, user, response }) =>
      waitForItemChange(context, {
        itemId: params.id,
        credentials: { user, itemToken: headers['x-item-token'] },
        known: query,
        onDisconnect: (callback) => response.once('close', callback),
      }),
  ),

  bindRoute(itemContracts.getItem, (context, { params, headers, user }) =>
    getItem(context, params.id, { user, itemToken: headers['x-item-token'] }),
  ),

  bindRoute(itemContracts.publishItem, (context, { body, headers, user, request }) =>
    publishItem(context, {
      user,
      request: body,
      client: { network: getClientNetwork(request), deviceId: headers['x-device-id'] },
      idempotencyKey: headers['idempotency-key'],
    }),
  ),

  bindRoute(itemContracts.replaceSegments, (context, { params, body, user }) =>
    replaceSegments(context, { itemId: params.id, user }, body),
  ),

  bindRoute(itemContracts.extendBoard, (context, { params, body, user }) =>
    extendBoard(context, { itemId: params.id, user }, body),
  ),

  bindRoute(itemContracts.deleteItem, (context, { params, user }) =>
    deleteItem(context, params.id, user.id),
  ),

  bindRoute(itemContracts.listOwnedItems, (context, { query, user }) =>
    listOwnedItems(context, user.id, query.cursor),
  ),
];
