-- +goose Up
CREATE TABLE claims (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    place_id      uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    note          text NOT NULL,
    status        text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    status_reason text,
    created_at    timestamptz NOT NULL
);
CREATE UNIQUE INDEX claims_pending_key ON claims (place_id, user_id) WHERE status = 'pending';
CREATE INDEX claims_user_index ON claims (user_id, created_at, id);
CREATE INDEX claims_queue_index ON claims (created_at, id) WHERE status = 'pending';

CREATE TABLE corrections (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    place_id   uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('hours', 'phone', 'name', 'location', 'closed')),
    hours      jsonb,
    phone      text,
    name       text,
    lat        float8,
    lng        float8,
    note       text,
    status     text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'hours') = (hours IS NOT NULL)),
    CHECK ((kind = 'phone') = (phone IS NOT NULL)),
    CHECK ((kind = 'name') = (name IS NOT NULL)),
    CHECK ((kind = 'location') = (lat IS NOT NULL AND lng IS NOT NULL))
);
CREATE INDEX corrections_user_index ON corrections (user_id);
CREATE INDEX corrections_queue_index ON corrections (created_at, id) WHERE status = 'pending';

-- Names are copied so that an entry stays readable after its rows are deleted.
CREATE TABLE audit_entries (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    moderator_id   uuid NOT NULL,
    moderator_name text NOT NULL,
    action         text NOT NULL,
    target_id      uuid NOT NULL,
    target_name    text NOT NULL,
    reason         text,
    created_at     timestamptz NOT NULL
);
CREATE INDEX audit_entries_created_index ON audit_entries (created_at, id);
