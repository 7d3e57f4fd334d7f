import type { ListName } from '../../domain/followUps/lists';

export type FollowUpParams = {
  /** `done` shows only what was done today. */
  FollowUps: { list?: ListName; staffId?: string; done?: boolean } | undefined;
  MessageTexts: undefined;
  NoNextStep: { staffId?: string } | undefined;
};
