import type { User } from '@dorobar/shared/api';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/slices/session';

/** The signed-in member, or null for a visitor. */
export function useCurrentUser(): User | null {
  return useAppSelector(selectUser);
}
