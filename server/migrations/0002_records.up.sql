ALTER TABLE users
    -- The highest version among the account's records.
    ADD COLUMN sync_version  bigint NOT NULL DEFAULT 0,
    -- The account's latest row in sync_checkpoints.
    ADD COLUMN checkpoint_id uuid;

-- One row per push that wrote a record. A cursor whose checkpoint is missing was issued after the
-- backup that this database was restored from.
CREATE TABLE sync_checkpoints (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id       uuid NOT NULL DEFAULT gen_random_uuid(),
    version  bigint NOT NULL,
    PRIMARY KEY (owner_id, id)
);

-- A record can arrive before its parent, so the record tables reference only the account.

CREATE TABLE rosters (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    version    bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    change_id  uuid NOT NULL,
    name       text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON rosters (owner_id, version);

CREATE TABLE athletes (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    version    bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    change_id  uuid NOT NULL,
    roster_id  uuid NOT NULL,
    first_name text NOT NULL,
    last_name  text NOT NULL,
    bib        text,
    birth_date date,
    sex        text,
    mass_kg    double precision,
    notes      text,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON athletes (owner_id, version);

CREATE TABLE protocols (
    owner_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id               uuid NOT NULL,
    version          bigint NOT NULL,
    updated_at       timestamptz NOT NULL,
    deleted_at       timestamptz,
    change_id        uuid NOT NULL,
    is_default       boolean NOT NULL,
    name             text NOT NULL,
    jump_type        text NOT NULL,
    box_height_cm    double precision,
    hurdle_height_cm double precision,
    mode             text NOT NULL,
    jump_count       integer,
    duration_sec     integer,
    rest_sec         integer NOT NULL,
    metrics          jsonb NOT NULL,
    exclude_first    boolean NOT NULL,
    best_n           integer,
    show_drop_off    boolean NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON protocols (owner_id, version);

CREATE TABLE targets (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    version    bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    change_id  uuid NOT NULL,
    session_id uuid NOT NULL,
    athlete_id uuid,
    metric     text NOT NULL,
    comparator text NOT NULL,
    value      double precision NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON targets (owner_id, version);

CREATE TABLE sessions (
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid NOT NULL,
    version     bigint NOT NULL,
    updated_at  timestamptz NOT NULL,
    deleted_at  timestamptz,
    change_id   uuid NOT NULL,
    roster_id   uuid NOT NULL,
    athlete_ids jsonb NOT NULL,
    started_at  timestamptz NOT NULL,
    ended_at    timestamptz,
    state       text NOT NULL,
    mat_id      text,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON sessions (owner_id, version);

CREATE TABLE sets (
    owner_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                uuid NOT NULL,
    version           bigint NOT NULL,
    updated_at        timestamptz NOT NULL,
    deleted_at        timestamptz,
    change_id         uuid NOT NULL,
    session_id        uuid NOT NULL,
    athlete_id        uuid NOT NULL,
    protocol_id       uuid NOT NULL,
    protocol_snapshot jsonb NOT NULL,
    started_at        timestamptz NOT NULL,
    state             text NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON sets (owner_id, version);

CREATE TABLE jumps (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    version    bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    change_id  uuid NOT NULL,
    set_id     uuid NOT NULL,
    index      integer NOT NULL,
    ground_ms  integer,
    air_ms     integer NOT NULL,
    height_cm  double precision NOT NULL,
    rsi        double precision,
    takeoff_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON jumps (owner_id, version);

CREATE TABLE settings (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    version    bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    change_id  uuid NOT NULL,
    units      text NOT NULL,
    sound_on   boolean NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON settings (owner_id, version);
