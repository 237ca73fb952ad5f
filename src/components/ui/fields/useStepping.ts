import { useEffect, useEffectEvent, useRef, useState } from 'react';

const REPEAT_AFTER_MS = 400;
const REPEAT_EVERY_MS = 60;

export interface StepButtonProps {
  /** Written and not drawn: a sheet has 26 of these, and text costs a fraction of an SVG. */
  sign: '+' | '−';
  label: string;
  onStep: () => void;
}

/** Steps once on a tap, and again and again while held. */
export function useStepping(onStep: () => void) {
  const [held, setHeld] = useState(false);
  const repeated = useRef(false);
  const step = useEffectEvent(onStep);

  useEffect(() => {
    if (!held) return;
    let timer = setTimeout(function repeat() {
      repeated.current = true;
      step();
      timer = setTimeout(repeat, REPEAT_EVERY_MS);
    }, REPEAT_AFTER_MS);
    return () => clearTimeout(timer);
  }, [held]);

  return {
    held,
    hold() {
      repeated.current = false;
      setHeld(true);
    },
    release: () => setHeld(false),
    press() {
      if (!repeated.current) onStep();
      repeated.current = false;
    },
  };
}
