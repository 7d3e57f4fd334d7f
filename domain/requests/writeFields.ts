import { writeFieldNames } from '../../locales/en/writes';
import { LOST_REASONS } from '../vocabulary';
import { choiceField, instantField } from './fields';

/** When the user did it, for a write that may arrive late. */
export const ownTimeField = instantField(writeFieldNames.ownTime).optional();

export const lostReasonField = choiceField(writeFieldNames.lostReason, LOST_REASONS).nullish();
