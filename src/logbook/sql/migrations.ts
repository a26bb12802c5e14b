/**
 * The schema's version is the number of these that have run. Each runs in one transaction.
 * Once a version has been released its step never changes: add another.
 */
export const MIGRATIONS: readonly string[] = [
  `
  -- A track without a journey is a draft: invisible, and swept away at the next launch.
  CREATE TABLE track (key INTEGER PRIMARY KEY AUTOINCREMENT);

  CREATE TABLE journey (
    key INTEGER PRIMARY KEY REFERENCES track ON DELETE CASCADE,
    header TEXT NOT NULL,
    search_text TEXT NOT NULL,
    duration_s REAL NOT NULL,
    summary_version INTEGER NOT NULL DEFAULT 0,
    totals TEXT,
    damaged_chunks INTEGER NOT NULL DEFAULT 0,
    fingerprint TEXT,
    outline TEXT NOT NULL DEFAULT '',
    id TEXT AS (header ->> 'id') UNIQUE,
    state TEXT AS (header ->> 'state'),
    mode TEXT AS (header ->> 'mode') STORED,
    started_at INTEGER AS (header ->> 'startedAt') STORED,
    local_start_s INTEGER AS (started_at / 1000 + 60 * (header ->> 'utcOffsetMin')) STORED,
    distance_m REAL AS (coalesce(totals ->> 'distanceM', 0)) STORED
  );
  CREATE INDEX journey_by_start ON journey (started_at);
  CREATE INDEX journey_by_summary_version ON journey (summary_version);
  CREATE INDEX journey_by_fingerprint ON journey (fingerprint);
  CREATE UNIQUE INDEX one_recording ON journey (state) WHERE state = 'recording';

  CREATE TABLE chunk (
    key INTEGER PRIMARY KEY,
    track INTEGER NOT NULL REFERENCES track ON DELETE CASCADE,
    first_t INTEGER NOT NULL,
    point_count INTEGER NOT NULL,
    points BLOB NOT NULL,
    readings BLOB NOT NULL,
    UNIQUE (track, first_t)
  );

  CREATE TABLE overview (
    track INTEGER PRIMARY KEY REFERENCES track ON DELETE CASCADE,
    content BLOB NOT NULL
  );

  CREATE TABLE marker (
    track INTEGER NOT NULL REFERENCES track ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    name TEXT,
    PRIMARY KEY (track, t, lat, lon)
  ) WITHOUT ROWID;

  CREATE TABLE former_mark (mark TEXT PRIMARY KEY, journey_id TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE export_file (id TEXT PRIMARY KEY, journey_id TEXT, file TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE setting (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE device (id TEXT PRIMARY KEY, device TEXT NOT NULL) WITHOUT ROWID;
  `,
];
