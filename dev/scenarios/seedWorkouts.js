export async function seedWorkouts() {}
