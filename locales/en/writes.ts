/** What each kind of write is called under Unsent work, and in /openapi.json. */
export const writeTitles = {
  customers: { create: 'New customer', patch: 'Edited customer', delete: 'Deleted customer', closeInquiry: 'Closed inquiry' },
  projects: { create: 'New project', patch: 'Edited project', delete: 'Deleted project' },
  products: { create: 'New product', patch: 'Edited product', delete: 'Deleted product' },
  quotations: { create: 'New quotation', patch: 'Edited quotation', delete: 'Deleted quotation', renew: 'Renewed and accepted quotation' },
  followUps: {
    create: 'New follow-up',
    patch: 'Edited follow-up',
    complete: 'Completed follow-up',
    log: 'Logged contact',
    cancel: 'Cancelled follow-up',
    reopen: 'Undone follow-up',
  },
} as const;

export const writeFieldNames = {
  ownTime: 'Time of the change',
  undoesMove: 'Undo',
  lostReason: 'Reason for the loss',
  followUp: 'Follow-up',
  otherPhone: 'Second number',
  otherPhoneName: 'Whose number',
  closedDates: 'Closed dates',
  messageText: 'Message',
  taxName: 'Tax name',
  taxNumber: 'Tax registration number',
} as const;
