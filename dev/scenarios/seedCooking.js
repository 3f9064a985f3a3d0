export async function seedCooking() {}
