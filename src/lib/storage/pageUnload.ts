/** Only a web page can be closed without first going to the background: see the .web twin. */
export function onPageUnload(_mustAsk: () => boolean): () => void {
  return () => {};
}
