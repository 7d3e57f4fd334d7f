import type { FollowUpFigures, ReportAnswer } from '../../domain/answers';

type MayLack<Whole, Keys extends keyof Whole> = Omit<Whole, Keys> & Partial<Pick<Whole, Keys>>;

export type StoredFigures = MayLack<FollowUpFigures & Pick<ReportAnswer, 'lostReasons'>, 'moved' | 'lostReasons'>;

/** A report that an earlier release left on the device lacks the later figures. They are left out, not shown as zero. */
export interface StoredReport extends MayLack<
  Omit<ReportAnswer, 'followUps' | 'followUpsByStaff'>,
  'lostReasons' | 'newInquiries' | 'projectsByStatus'
> {
  followUps: StoredFigures;
  followUpsByStaff: (StoredFigures & { userId: string; name: string })[];
}
