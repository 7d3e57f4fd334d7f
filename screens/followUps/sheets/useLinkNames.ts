import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import type { Links } from '../../../stores/followUpSheets';
import { joinWithDots } from '../../../utils/displayFormats';

/** The linked project's name and quotation's number, for a sheet's subtitle. */
export const useLinkNames = ({ projectId, quotationId }: Links): string =>
  useLocalRecords(({ projects, quotations }) =>
    joinWithDots(quotations.get(quotationId ?? '')?.number, projects.get(projectId ?? '')?.name)
  );
