import { memo, useCallback, useLayoutEffect, useRef, type ComponentType, type ReactElement } from 'react';

type Handler = (...given: never[]) => unknown;

/** Like `memo`, but a new function for `handler` redraws nothing: the component gets one that calls the latest. */
export function steady<Name extends string, Props extends Partial<Record<Name, Handler>>>(
  handler: Name,
  Component: ComponentType<Props>
): ComponentType<Props> {
  const Memoised: ComponentType<Props> = memo(Component) as ComponentType<Props>;
  return function Steady(props: Props): ReactElement {
    const latest = useRef<Handler | undefined>(props[handler]);
    useLayoutEffect(() => void (latest.current = props[handler]));
    const callLatest = useCallback<Handler>((...given) => latest.current?.(...given), []);
    return <Memoised {...props} {...{ [handler]: callLatest }} />;
  };
}
