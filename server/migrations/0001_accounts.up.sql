CREATE TABLE users (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and lowercased.
    email         text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at    timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE auth_sessions (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The generation of the newest refresh token that has been used. Lower ones are refused.
    refresh_generation bigint NOT NULL DEFAULT 0,
    expires_at         timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);

CREATE TABLE password_reset_codes (
    id            bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    -- False once used or replaced. The row stays, because it counts toward the daily quota.
    is_active     boolean NOT NULL DEFAULT true,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON password_reset_codes (user_id);
