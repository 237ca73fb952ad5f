import { NAME_LENGTH } from './model';

const NUMBERED = /^(.+) ([1-9]\d{0,3})$/;

/** A long name loses its middle, since its end is often all that tells it from the others. */
function numbered(stem: string, number: number): string {
  const letters = Array.from(`${stem} ${number}`);
  const excess = letters.length - NAME_LENGTH.max;
  if (excess > 0) letters.splice(Math.floor((NAME_LENGTH.max - 1) / 2), excess + 1, '…');
  return letters.join('');
}

/** Gives out names that are neither `inUse` nor given before: "Arm", then "Arm 2" and "Arm 3". */
export function distinctNames(inUse: Iterable<string>): (wanted: string) => string {
  const taken = new Set(inUse);
  // Each search goes on from the last, since a whole class may hand in the same name.
  const lastNumbers = new Map<string, number>();

  function nextAfter(wanted: string): string {
    // "Arm 2" beside "Arm" is a copy. The number in a lone "Lesson 2" is part of its name.
    const [, original = '', copyNumber] = NUMBERED.exec(wanted) ?? [];
    const [stem, first] = taken.has(original) ? [original, Number(copyNumber)] : [wanted, 1];
    let number = (lastNumbers.get(wanted) ?? first) + 1;
    while (taken.has(numbered(stem, number))) number++;
    lastNumbers.set(wanted, number);
    return numbered(stem, number);
  }

  return (untrimmed) => {
    const wanted = untrimmed.trim();
    const name = taken.has(wanted) ? nextAfter(wanted) : wanted;
    taken.add(name);
    return name;
  };
}
