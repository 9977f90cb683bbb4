import type { ReactElement } from 'react';

interface OwnBusinessListProps {
  header: ReactElement;
}

/** The My businesses section of Profile. */
export function OwnBusinessList(props: OwnBusinessListProps) {
  return props && null;
}
