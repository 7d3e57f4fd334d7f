// Toasts and questions, raised from anywhere and drawn once at the root by OverlayHost.
import { create } from 'zustand';
import { failureMessage } from '../utils/failures';

export interface ToastRequest {
  message: string;
  action?: { label: string; onPress: () => void };
  /** No later toast replaces it, so its message must say which work its action is for. */
  pinned?: boolean;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** "Cancel" unless given. */
  cancelLabel?: string;
  destructive?: boolean;
}

interface Feedback {
  toasts: (ToastRequest & { id: number })[];
  questions: (Confirmation & { answer: (confirmed: boolean) => void })[];
  /** The height of whatever sits on the tab bar, by which it lifts the screen's main action. */
  toastLift: number;
  toastsHeight: number;
}

const MAX_TOASTS = 2;
let lastToastId = 0;

export const useFeedback = create<Feedback>(() => ({ toasts: [], questions: [], toastLift: 0, toastsHeight: 0 }));

export const liftToasts = (toastLift: number): void => useFeedback.setState({ toastLift });

/** A new toast replaces any earlier one with the same action, so that there is never a doubt what Undo undoes. */
export function showToast(toast: ToastRequest): void {
  const isReplaced = ({ message, action, pinned }: ToastRequest): boolean =>
    !pinned && (message === toast.message || (!!action && action.label === toast.action?.label));
  useFeedback.setState(({ toasts }) => {
    const all = [...toasts.filter(other => !isReplaced(other)), { ...toast, id: ++lastToastId }];
    const crowdedOut = all.filter(({ pinned }) => !pinned).slice(0, -MAX_TOASTS);
    return { toasts: all.filter(other => !crowdedOut.includes(other)) };
  });
}

/** For a failure that has no form to show in. */
export const toastFailure = (error: unknown): void => showToast({ message: failureMessage(error) });

export function dismissToast(id: number): void {
  useFeedback.setState(({ toasts }) => ({ toasts: toasts.filter(toast => toast.id !== id) }));
}

/** Shows a dialog, after any that is already waiting, and resolves with the answer. */
export function confirm(question: Confirmation): Promise<boolean> {
  return new Promise(resolve => {
    const answer = (confirmed: boolean): void => {
      useFeedback.setState(({ questions }) => ({ questions: questions.filter(other => other.answer !== answer) }));
      resolve(confirmed);
    };
    useFeedback.setState(({ questions }) => ({ questions: [...questions, { ...question, answer }] }));
  });
}

/** At sign-out, so that nothing about one user's customers is left for the next. */
export function clearFeedback(): void {
  useFeedback.getState().questions.forEach(question => question.answer(false));
  useFeedback.setState({ toasts: [] });
}
