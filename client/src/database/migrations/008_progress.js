export const CREATE_PROGRESS_TABLES = `
  -- Has one row.
  CREATE TABLE streaks (
    id TEXT PRIMARY KEY,
    "current" INTEGER NOT NULL,
    best INTEGER NOT NULL,
    freezes INTEGER NOT NULL,
    lastActiveDate TEXT NOT NULL,
    daysSinceFreeze INTEGER NOT NULL,
    updatedAt TEXT NOT NULL
  );

  -- id is the date. status is 'active' or 'frozen', and a missed date has no row.
  CREATE TABLE streakDays (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    status TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX streakDaysByDate ON streakDays (date);

  -- subject is a recipe's title, a food's name or a challenge's id. The date of a challenge is its week's Monday.
  CREATE TABLE xpEvents (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    type TEXT NOT NULL,
    subject TEXT NOT NULL,
    points INTEGER NOT NULL,
    at TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX xpEventsByDate ON xpEvents (date);

  -- id is the week's Monday. counts holds the metrics that challenges and achievements measure.
  CREATE TABLE progressWeeks (
    id TEXT PRIMARY KEY,
    counts JSON_TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  -- Has one row: the sum of the counts of progressWeeks, so that no screen reads the whole history.
  CREATE TABLE progressTotals (
    id TEXT PRIMARY KEY,
    counts JSON_TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
`;
