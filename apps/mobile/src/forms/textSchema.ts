export { createTextSchema } from '@dorobar/shared/forms';
