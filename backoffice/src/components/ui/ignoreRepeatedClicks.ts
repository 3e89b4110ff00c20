import type { MouseEvent } from 'react';

type ClickHandler = (event: Pick<MouseEvent, 'detail'>) => void;

/** The second click of the double click that opened a dialog must not confirm it. */
export function ignoreRepeatedClicks(onClick: () => void): ClickHandler {
  return ({ detail: clickCount }) => {
    if (clickCount <= 1) {
      onClick();
    }
  };
}
