import { RecordTable } from '../../domain/RecordTable';

let made = 0;

/** A pending call. `dueAt` without a zone is read in the phone's. */
export const sampleFollowUp = (dueAt: string | Date, fields = {}) => ({
  id: `follow-up-${String(++made).padStart(6, '0')}`,
  customerId: 'anita',
  assignedUserId: 'priya',
  dueAt: new Date(dueAt).toISOString(),
  channel: 'call',
  status: 'pending',
  previousId: null,
  completedAt: null,
  logged: false,
  ...fields,
});

export const byId = records => RecordTable.of(records);

export const ZONES = [
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
