export async function seedShopping() {}
