/** A version 4 UUID: `x` is any hexadecimal digit, and `y` one from 8 to b. */
const PATTERN = 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx';

/** Browsers withhold `crypto.randomUUID` from a page on plain HTTP. */
export function newId(): string {
  const random = new DataView(crypto.getRandomValues(new Uint8Array(PATTERN.length)).buffer);
  return PATTERN.replace(/[xy]/g, (place, index: number) => {
    const byte = random.getUint8(index);
    return (place === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}
