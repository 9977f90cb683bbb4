export { FormTextField } from '@dorobar/shared/forms';
