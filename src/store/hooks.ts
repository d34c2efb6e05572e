import { useDispatch, useSelector, useStore } from 'react-redux';

import type { User } from '@/services/generated/schema';

import { selectUser } from './accountSlice';
import type { AppDispatch, AppStore, RootState } from './createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns the signed-in user, or null while signed out. */
export function useCurrentUser(): User | null {
  return useAppSelector(selectUser);
}
