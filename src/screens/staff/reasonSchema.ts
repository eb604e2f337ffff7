import { createRequiredTextSchema } from '../../utils/schemas';

export const MAX_REASON_LENGTH = 300;

export const reasonSchema = createRequiredTextSchema(MAX_REASON_LENGTH);
