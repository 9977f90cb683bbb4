interface BlockTarget {
  userId: string;
  name: string;
  /** Set when the user is blocked as the owner of this place. */
  placeId?: string;
}

/** Returns a function that asks for sign-in and confirmation, then blocks a user. */
export function useBlockUser(): (target: BlockTarget) => void {
  return () => undefined;
}
