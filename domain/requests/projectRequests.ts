import { z } from 'zod';
import { fieldNames, problems } from '../../locales/en/validation';
import { LIMITS } from '../limits';
import { PROJECT_STATUSES, SURFACES } from '../vocabulary';
import { choiceField, idField, listField, measureField, optionalText, requiredText, seenVersion } from './fields';

export const areaRequest = z
  .object({
    id: idField(fieldNames.id).optional(),
    label: requiredText(fieldNames.room),
    surface: choiceField(fieldNames.surface, SURFACES),
    lengthM: measureField(fieldNames.length).nullish(),
    widthM: measureField(fieldNames.width).nullish(),
    // Wins over the sides, so that a room measured in feet keeps the area that 10.7639 gives it.
    areaSqm: measureField(fieldNames.area).nullish(),
  })
  .refine(area => area.areaSqm || (area.lengthM && area.widthM), { path: ['areaSqm'], error: problems.areaOrSides });

const projectFields = z.object({
  name: requiredText(fieldNames.name),
  siteAddress: optionalText(fieldNames.siteAddress, LIMITS.address),
  status: choiceField(fieldNames.status, PROJECT_STATUSES).optional(),
  productIds: listField(fieldNames.products, idField(fieldNames.product), LIMITS.projectProducts).optional(),
  areas: listField(fieldNames.areas, areaRequest, LIMITS.projectAreas).optional(),
});

export const projectCreate = projectFields.extend({ id: idField(fieldNames.id), customerId: idField(fieldNames.customer) });
export const projectPatch = projectFields.partial().extend(seenVersion);

export type AreaRequest = z.output<typeof areaRequest>;
export type ProjectCreate = z.output<typeof projectCreate>;
export type ProjectPatch = z.output<typeof projectPatch>;
