import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/** As `memo`, except that a new function in the prop `handler` causes no redraw. */
export default function steady(Component, handler) {
  const Memoised = memo(Component);
  return function Steady(props) {
    const latest = useLatestCallback(props[handler]);
    return <Memoised {...props} {...{ [handler]: latest }} />;
  };
}
