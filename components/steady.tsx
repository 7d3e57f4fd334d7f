import { memo, useCallback, useLayoutEffect, useRef, type ComponentType, type ReactElement } from 'react';

type Handler<Given extends unknown[], Result> = ((...given: Given) => Result) | null | undefined;

/** A function that never changes, and calls the latest `handler`. */
export function useSteady<Given extends unknown[], Result>(handler: Handler<Given, Result>): (...given: Given) => Result | undefined {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...given) => latest.current?.(...given), []);
}

/** Like `memo`, but a new function for the prop named `handler` redraws nothing. */
export function steady<Name extends string, Props extends Partial<Record<Name, Handler<never[], unknown>>>>(
  handler: Name,
  Component: ComponentType<Props>
): ComponentType<Props> {
  const Memoised = memo(Component) as ComponentType<Props>;
  return function Steady(props: Props): ReactElement {
    return <Memoised {...props} {...{ [handler]: useSteady(props[handler]) }} />;
  };
}
