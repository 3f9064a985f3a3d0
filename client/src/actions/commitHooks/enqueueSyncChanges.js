export async function enqueueSyncChanges() {}
