import { dayBounds, nextDueFollowUp } from '../../domain/followUps/lists';
import { closesInquiry, isActiveProject } from '../../domain/inquiry';
import { isDecidable, statusOn } from '../../domain/quotationStatus';
import type { FollowUp, Project } from '../../domain/records';
import type { NextStep } from '../../domain/requests/followUpRequests';
import { i18next } from '../../locales/i18n';
import { confirm, showToast, toastFailure } from '../../stores/feedback';
import { setJustSaved } from '../../stores/followUpSheets';
import { planText } from '../../utils/followUpText';
import { useToday } from '../app/useClock';
import { useQuotationDecision } from '../quotations/useQuotationDecision';
import { useLocalRecordsReader } from '../records/useLocalRecords';
import { useSave } from '../records/useUserData';
import { useFollowUpSaves } from './useFollowUpSaves';
import { useFollowUpSheets } from './useFollowUpSheets';

/** What follows a saved completion: Undo, the next one due, and the offers that Ordered and Not interested make. */
export function useAfterCompletion(): (followUpId: string, next: NextStep | null) => void {
  const read = useLocalRecordsReader();
  const save = useSave();
  const today = useToday();
  const decide = useQuotationDecision();
  const { undoCompletion } = useFollowUpSaves();
  const { offerToCancel } = useFollowUpSheets();

  async function offerToLose({ id, name }: Project): Promise<boolean> {
    const confirmed = await confirm({
      title: i18next.t('followUps:lose.title', { name }),
      message: i18next.t('followUps:lose.message'),
      confirmLabel: i18next.t('followUps:lose.confirm'),
      cancelLabel: i18next.t('followUps:lose.keep'),
    });
    if (confirmed) await save([{ kind: 'projects', action: 'patch', id, body: { status: 'lost' } }]);
    return confirmed;
  }

  async function offerToClose({ result, quotationId, projectId }: FollowUp): Promise<void> {
    const quotation = read().quotations.get(quotationId ?? '');
    const project = read().projects.get(projectId ?? quotation?.projectId ?? '');
    const ordered = result === 'ordered';
    const decided = !!quotation && isDecidable(statusOn(quotation, today)) && (await decide(quotation, ordered ? 'accepted' : 'rejected'));
    const lost = !ordered && !!project && isActiveProject(project) && (await offerToLose(project));
    await offerToCancel({ quotationId: decided ? quotationId : null, projectId: lost ? project.id : null });
  }

  return (id, next) => {
    const followUp = read().followUps.get(id);
    if (!followUp) return;
    const message = next
      ? i18next.t('followUps:completion.savedWithNext', { what: planText(next) })
      : i18next.t('followUps:completion.saved');
    const goesOn = !followUp.logged && nextDueFollowUp(read().followUps, followUp, dayBounds(new Date()));
    setJustSaved(goesOn ? { followUp, message } : null);
    if (!goesOn) showToast({ message, action: { label: i18next.t('undo'), onPress: () => undoCompletion(id) } });
    if (closesInquiry(followUp.result)) offerToClose(followUp).catch(toastFailure);
  };
}
