import type { ListName } from '../../domain/followUps/lists';

export type FollowUpParams = {
  FollowUps: { list?: ListName; staffId?: string } | undefined;
  NoNextStep: { staffId?: string } | undefined;
};
