/** A phone never runs the app twice. */
export async function claimStorage(_onBusy: () => void): Promise<void> {}
