export { getDistanceMeters } from '@dorobar/shared/geo';
