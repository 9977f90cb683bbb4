import { useEffect, useState, type MouseEvent, type ReactNode } from 'react';

const ACTIVATION_DELAY_MS = 500;

/**
 * Keeps the second half of a double click from reaching the next item's buttons, which appear at
 * the same position. Taps report no click count, so the pointer is also ignored briefly after mount.
 */
export function RepeatClickGuard({ children }: { children: ReactNode }) {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <div onClickCapture={ignoreRepeatedClick} style={{ pointerEvents: isActive ? 'auto' : 'none' }}>
      {children}
    </div>
  );
}

function ignoreRepeatedClick(event: MouseEvent) {
  if (event.detail > 1) {
    event.stopPropagation();
  }
}
