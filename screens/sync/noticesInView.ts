import { create } from 'zustand';

/** Whether the Notices screen is showing, where the bar that leads to it would only repeat it. */
export const useNoticesInView = create<boolean>(() => false);
