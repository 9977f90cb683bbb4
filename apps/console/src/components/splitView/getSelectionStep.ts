import type { KeyboardEvent } from 'react';

// Physical key codes, so that J and K also work on a Persian layout.
const letterSteps: Record<string, number> = { KeyJ: 1, KeyK: -1 };
const arrowSteps: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Returns the number of rows that a key press moves by. Outside the list, arrow keys scroll. */
export function getSelectionStep(
  event: KeyboardEvent,
  listPane: Element | null,
): number | undefined {
  const target = event.target as Element;
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  if (hasModifier || target.closest('input, textarea, select, dialog')) {
    return undefined;
  }
  return (
    letterSteps[event.code] ?? (listPane?.contains(target) ? arrowSteps[event.key] : undefined)
  );
}
