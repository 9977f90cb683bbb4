import type { CategoryId } from '@dorobar/shared/api';
import type { Coordinates } from '../services/location';

interface LocationFieldProps {
  value: Coordinates | undefined;
  onChange: (value: Coordinates) => void;
  categoryId?: CategoryId;
  error?: string;
}

/** A form field that sets a pin on the map or from the device position. */
export function LocationField(props: LocationFieldProps) {
  return props && null;
}
