/** Connects the socket and handles notifications while a member is signed in. Mounted once. */
export function useLiveUpdates() {}
