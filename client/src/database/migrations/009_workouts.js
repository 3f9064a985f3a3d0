export const CREATE_WORKOUT_TABLES = `
  -- days is [{ name, targets: [{ exerciseId, setCount, targetCount }] }].
  CREATE TABLE workoutPrograms (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    days JSON_TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  -- Finished workouts. The one in progress is the deviceState value activeWorkout.
  CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    date TEXT NOT NULL,
    performedAt TEXT NOT NULL,
    durationSeconds INTEGER,
    programId TEXT,
    dayIndex INTEGER,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX workoutsByDate ON workouts (date);
  CREATE INDEX workoutsByProgram ON workouts (programId, date);

  -- date and performedAt are those of the workout. A set has either reps or seconds.
  CREATE TABLE setLogs (
    id TEXT PRIMARY KEY,
    workoutId TEXT NOT NULL,
    exerciseId TEXT NOT NULL,
    date TEXT NOT NULL,
    performedAt TEXT NOT NULL,
    position INTEGER NOT NULL,
    weight REAL NOT NULL,
    weightUnit TEXT NOT NULL,
    reps INTEGER,
    seconds INTEGER,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX setLogsByWorkout ON setLogs (workoutId);
  CREATE INDEX setLogsByExercise ON setLogs (exerciseId, performedAt);

  -- Derived from setLogs by a commit hook. id is that of the set, and ordinal counts the exercise's earlier records.
  CREATE TABLE personalRecords (
    id TEXT PRIMARY KEY,
    workoutId TEXT NOT NULL,
    exerciseId TEXT NOT NULL,
    date TEXT NOT NULL,
    performedAt TEXT NOT NULL,
    ordinal INTEGER NOT NULL,
    weight REAL NOT NULL,
    weightUnit TEXT NOT NULL,
    reps INTEGER,
    seconds INTEGER,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX personalRecordsByWorkout ON personalRecords (workoutId);
  CREATE INDEX personalRecordsByExercise ON personalRecords (exerciseId, ordinal);
`;
