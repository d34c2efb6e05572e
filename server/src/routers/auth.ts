import { getClientNetwork } from '../middleware/clientNetwork.js';
import { bindRoute, type Route } from '../middleware/route.js';
import { authContracts } from '../schemas/auth.js';
import { checkVerificationCode, sendVerificationCode } from '../services/emailVerification.js';
import { logInWithGoogle } from '../services/googleAccounts.js';
import {
  changePassword,
  logIn,
  resetPassword,
  sendPasswordResetCode,
  signUp,
} from '../services/passwordAccounts.js';
import { endSession } from '../services/sessions.js';

export const authRoutes: Route[] = [
  bindRoute(authContracts.signUp, (context, { body, request }) =>
    signUp(context, body, getClientNetwork(request)),
  ),
  bindRoute(authContracts.logIn, (context, { body, request }) =>
    logIn(context, body, getClientNetwork(request)),
  ),
  bindRoute(authContracts.logInWithGoogle, (context, { body, request }) =>
    logInWithGoogle(context, body, getClientNetwork(request)),
  ),
  bindRoute(authContracts.logOut, (context, { user }) => endSession(context, user.sessionId)),
  bindRoute(authContracts.sendVerificationCode, (context, { user, request }) =>
    sendVerificationCode(context, user.id, getClientNetwork(request)),
  ),
  bindRoute(authContracts.checkVerificationCode, (context, { user, body }) =>
    checkVerificationCode(context, user.id, body.code),
  ),
  bindRoute(authContracts.sendPasswordResetCode, (context, { body, request }) =>
    sendPasswordResetCode(context, body.email, getClientNetwork(request)),
  ),
  bindRoute(authContracts.resetPassword, (context, { body, request }) =>
    resetPassword(context, body, getClientNetwork(request)),
  ),
  bindRoute(authContracts.changePassword, (context, { user, body, request }) =>
    changePassword(context, user, body, getClientNetwork(request)),
  ),
];
