import { bindRoute, type Route } from '../middleware/route.js';
import { meContracts } from '../schemas/me.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { getProfile, updateProfile } from '../services/profile.js';

export const meRoutes: Route[] = [
  bindRoute(meContracts.getMe, (context, { user }) => getProfile(context, user.id)),
  bindRoute(meContracts.updateMe, (context, { user, body }) =>
    updateProfile(context, user.id, body),
  ),
  bindRoute(meContracts.deleteMe, (context, { user }) => deleteAccount(context, user.id)),
];
