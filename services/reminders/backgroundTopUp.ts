// The system runs this when it sees fit, if at all. Reminders that already wait do not depend on it.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { acquireServices } from '../deviceServices';

const TASK = 'reminder-top-up';
/** The shortest that Android allows. */
const INTERVAL_MINUTES = 15;

// Defined as the bundle loads: the system can start the app for this alone, with no screens.
defineTask(TASK, async () => {
  const { services, started, release } = acquireServices();
  try {
    await started;
    if (services.session.state.getState().hasStartFailed) return BackgroundTaskResult.Failed;
    await services.syncNow();
    await services.reminders.reconcile();
    return services.reminders.state.getState().hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  } finally {
    release();
  }
});

export const setBackgroundTopUp = (isWanted: boolean): Promise<void> =>
  isWanted ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK);
