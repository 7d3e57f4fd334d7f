import type { Links } from '../../../contexts/followUpSheets';
import { useShowroom } from '../../../hooks/useShowroom';
import { dotted } from '../../../utils/displayFormats';

/** The linked project's name and quotation's number, for a sheet's subtitle. */
export const useLinkNames = ({ projectId, quotationId }: Links): string =>
  useShowroom(({ projects, quotations }) => dotted(quotations.get(quotationId ?? '')?.number, projects.get(projectId ?? '')?.name));
