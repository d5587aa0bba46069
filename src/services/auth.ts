import { apiClient, deleteRecord, getJson, postJson } from './apiClient';
import type {
  ProfileRequest,
  SignInChallenge,
  SignInVerifyRequest,
  Token,
  User,
} from '../types/api';

export type Session = { token: string; user: User };

export function requestSignInCode(email: string): Promise<SignInChallenge> {
  return postJson('/auth/start', { email });
}

export async function createSession(body: SignInVerifyRequest): Promise<Session> {
  const { token } = await postJson<Token>('/auth/verify', body);
  const { data: user } = await apiClient.get<User>('/me', {
    headers: { Authorization: `Token ${token}` },
  });
  return { token, user };
}

export function revokeToken(): Promise<void> {
  return postJson('/auth/sign-out');
}

export function fetchCurrentUser(): Promise<User> {
  return getJson('/me');
}

export async function updateProfile(body: ProfileRequest): Promise<User> {
  return (await apiClient.put<User>('/profile', body)).data;
}

export function deleteAccount(): Promise<void> {
  return deleteRecord('/account');
}
