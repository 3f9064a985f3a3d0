export async function awardProgress() {}
