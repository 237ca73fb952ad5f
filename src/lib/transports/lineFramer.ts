/** Far longer than any reply, yet a device that never ends its line cannot fill the memory. */
export const MAX_LINE_LENGTH = 80;

// Replies are printable ASCII, so noise ends a line just as CR and LF do and cannot spoil the next.
const LINE_BREAK = /[^ -~]+/;

/** Turns text that arrives split and merged anywhere into whole lines. */
export function createLineFramer(onLine: (line: string) => void): (text: string) => void {
  let unfinished = '';
  return (text) => {
    const lines = (unfinished + text).split(LINE_BREAK).map((line) => line.slice(-MAX_LINE_LENGTH));
    unfinished = lines.pop() ?? '';
    for (const line of lines) if (line) onLine(line);
  };
}
