/** targetCount is the number of reps in a set, or of seconds for a timed exercise. */
function createTarget(exerciseId, setCount, targetCount) {
  return { exerciseId, setCount, targetCount };
}

export const BUILT_IN_PROGRAMS = [
  {
    id: 'full_body',
    name: 'Full body',
    picture: '🏋️',
    description: 'Two alternating workouts built on the big lifts. Train three days a week, with a rest day between.',
    days: [
      {
        name: 'Full body A',
        targets: [
          createTarget('back_squat', 3, 5),
          createTarget('bench_press', 3, 5),
          createTarget('barbell_row', 3, 8),
          createTarget('lateral_raise', 2, 12),
          createTarget('plank', 3, 30),
        ],
      },
      {
        name: 'Full body B',
        targets: [
          createTarget('deadlift', 2, 5),
          createTarget('overhead_press', 3, 5),
          createTarget('lat_pulldown', 3, 10),
          createTarget('walking_lunge', 2, 10),
          createTarget('dead_bug', 3, 8),
        ],
      },
    ],
  },
  {
    id: 'upper_lower',
    name: 'Upper / lower',
    picture: '🦵',
    description: 'Four days a week, so that every muscle is trained twice and has time to recover.',
    days: [
      {
        name: 'Upper A',
        targets: [
          createTarget('bench_press', 4, 6),
          createTarget('barbell_row', 4, 8),
          createTarget('dumbbell_shoulder_press', 3, 10),
          createTarget('lat_pulldown', 3, 10),
          createTarget('dumbbell_curl', 2, 12),
          createTarget('triceps_pushdown', 2, 12),
        ],
      },
      {
        name: 'Lower A',
        targets: [
          createTarget('back_squat', 4, 6),
          createTarget('romanian_deadlift', 3, 8),
          createTarget('leg_extension', 3, 12),
          createTarget('standing_calf_raise', 3, 12),
          createTarget('plank', 3, 45),
        ],
      },
      {
        name: 'Upper B',
        targets: [
          createTarget('overhead_press', 4, 6),
          createTarget('chin_up', 3, 6),
          createTarget('incline_dumbbell_press', 3, 10),
          createTarget('seated_cable_row', 3, 10),
          createTarget('face_pull', 2, 15),
          createTarget('skull_crusher', 2, 12),
        ],
      },
      {
        name: 'Lower B',
        targets: [
          createTarget('deadlift', 3, 5),
          createTarget('bulgarian_split_squat', 3, 10),
          createTarget('seated_leg_curl', 3, 12),
          createTarget('seated_calf_raise', 3, 15),
          createTarget('cable_crunch', 3, 12),
        ],
      },
    ],
  },
  {
    id: 'push_pull_legs',
    name: 'Push / pull / legs',
    picture: '💪',
    description: 'One day each for pressing, pulling and legs. Go round once a week, or twice as you get stronger.',
    days: [
      {
        name: 'Push',
        targets: [
          createTarget('bench_press', 3, 8),
          createTarget('overhead_press', 3, 8),
          createTarget('incline_dumbbell_press', 3, 10),
          createTarget('lateral_raise', 3, 12),
          createTarget('triceps_pushdown', 3, 12),
        ],
      },
      {
        name: 'Pull',
        targets: [
          createTarget('deadlift', 2, 5),
          createTarget('pull_up', 3, 6),
          createTarget('seated_cable_row', 3, 10),
          createTarget('face_pull', 3, 15),
          createTarget('dumbbell_curl', 3, 12),
        ],
      },
      {
        name: 'Legs',
        targets: [
          createTarget('back_squat', 3, 8),
          createTarget('romanian_deadlift', 3, 10),
          createTarget('leg_press', 3, 12),
          createTarget('standing_calf_raise', 3, 12),
          createTarget('plank', 3, 45),
        ],
      },
    ],
  },
  {
    id: 'bodyweight',
    name: 'Bodyweight',
    picture: '🤸',
    description: 'Three short workouts a week that need only a floor, a wall and a step.',
    days: [
      {
        name: 'Strength',
        targets: [
          createTarget('push_up', 3, 10),
          createTarget('bodyweight_squat', 3, 15),
          createTarget('prone_y_raise', 3, 10),
          createTarget('glute_bridge', 3, 15),
          createTarget('plank', 3, 30),
        ],
      },
      {
        name: 'Balance',
        targets: [
          createTarget('pike_push_up', 3, 6),
          createTarget('reverse_lunge', 3, 10),
          createTarget('bird_dog', 3, 8),
          createTarget('single_leg_calf_raise', 3, 12),
          createTarget('side_plank', 2, 20),
        ],
      },
      {
        name: 'Stamina',
        targets: [
          createTarget('burpee', 3, 8),
          createTarget('incline_push_up', 3, 12),
          createTarget('superman', 3, 10),
          createTarget('wall_sit', 3, 30),
          createTarget('mountain_climber', 3, 30),
        ],
      },
    ],
  },
];
