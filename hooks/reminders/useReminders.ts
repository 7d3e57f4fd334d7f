import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { Reminders, ReminderState } from '../../services/reminders/Reminders';
import { settingsPages, type SettingsPages } from '../../services/reminders/settingsPages';

export type ReminderCard = ReminderState['cards'][number];

export const useReminderState = <Selected>(selector: (state: ReminderState) => Selected): Selected =>
  useStore(useServices().reminders.state, selector);

/** What a screen may ask of the reminders. Scheduling and cancelling are not among them. */
export const useReminderControls = (): Pick<Reminders, 'dismiss' | 'requestPermission' | 'prefer' | 'sendTest'> => useServices().reminders;

export const useSettingsPages = (): SettingsPages => useMemo(settingsPages, []);
