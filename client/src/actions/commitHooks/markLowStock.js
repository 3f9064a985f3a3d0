export async function markLowStock() {}
