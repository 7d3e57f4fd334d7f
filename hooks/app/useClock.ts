import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { asDay } from '../../domain/days';
import { dayBounds, type DayBounds } from '../../domain/followUps/lists';

const MINUTE_MS = 60_000;

interface Tick extends DayBounds {
  now: Date;
  today: string;
}

const tickAt = (now: Date): Tick => ({ now, today: asDay(now), ...dayBounds(now) });
const useTick = create(() => tickAt(new Date()));

/** Mounted once. Ticks on each minute and on coming to the foreground. */
export function useRunningClock(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      clearTimeout(timer);
      useTick.setState(tickAt(new Date()));
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tick();
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, []);
}

/** Returns a function that stops listening. */
export const onTick = (listener: () => void): (() => void) => useTick.subscribe(listener);

/** Good to the minute. */
export const useNow = (): Date => useTick(tick => tick.now);

export const useHasPassed = (moment: string): boolean => useTick(tick => tick.now.getTime() > Date.parse(moment));

export const useDayBounds = (): DayBounds => useTick(useShallow(({ start, end }) => ({ start, end })));

/** For a memoised row that shows a clock time. A new zone moves the day's bounds. */
export const useRedrawInNewZone = (): void => void useDayBounds();

/** The phone's YYYY-MM-DD. */
export const useToday = (): string => useTick(tick => tick.today);
