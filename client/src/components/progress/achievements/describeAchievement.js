export function describeAchievement({ id, goal, target, progress, isComplete }, t) {
  return {
    name: t(`progress.achievements.names.${id}`),
    requirement: t(`progress.goals.${goal}`, { count: target }),
    status: isComplete ? t('progress.achievements.earned') : t('progress.fraction', { progress, target }),
  };
}
