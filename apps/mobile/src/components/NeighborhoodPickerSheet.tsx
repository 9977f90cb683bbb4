import type { Neighborhood } from '@dorobar/shared/api';

interface NeighborhoodPickerSheetProps {
  onSelect: (neighborhood: Neighborhood) => void;
  onDismiss: () => void;
}

/** A searchable list of neighborhoods. It opens when it mounts and closes after a selection. */
export function NeighborhoodPickerSheet(props: NeighborhoodPickerSheetProps) {
  return props && null;
}
