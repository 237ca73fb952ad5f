/** On a phone every way out of a sheet passes through the navigator: see the .web twin. */
export function guardBrowserExits(_mustStay: () => boolean, _onHeld: () => void): () => void {
  return () => {};
}
