import type { ApiClient } from './apiClient';
import type {
  ChangePasswordRequest,
  GoogleLogInRequest,
  LogInRequest,
  ResetPasswordRequest,
  Session,
  SignUpRequest,
  SignUpResponse,
  User,
} from './generated/schema';

export function signUp(api: ApiClient, body: SignUpRequest): Promise<SignUpResponse> {
  return api.request('post', '/auth/signup', { body });
}

export function logIn(api: ApiClient, body: LogInRequest): Promise<Session> {
  return api.request('post', '/auth/login', { body });
}

export function logInWithGoogle(api: ApiClient, body: GoogleLogInRequest): Promise<Session> {
  return api.request('post', '/auth/google', { body });
}

export function logOut(api: ApiClient): Promise<void> {
  return api.request('post', '/auth/logout');
}

export function sendVerificationCode(api: ApiClient): Promise<void> {
  return api.request('post', '/auth/verify/send');
}

export function checkVerificationCode(api: ApiClient, code: string): Promise<User> {
  return api.request('post', '/auth/verify/check', { body: { code } });
}

export function sendPasswordResetCode(api: ApiClient, email: string): Promise<void> {
  return api.request('post', '/auth/password/forgot', { body: { email } });
}

export function resetPassword(api: ApiClient, body: ResetPasswordRequest): Promise<Session> {
  return api.request('post', '/auth/password/reset', { body });
}

export function changePassword(api: ApiClient, body: ChangePasswordRequest): Promise<void> {
  return api.request('post', '/auth/password/change', { body });
}
