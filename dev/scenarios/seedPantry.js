export async function seedPantry() {}
