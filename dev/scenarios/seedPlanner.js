export async function seedPlanner() {}
