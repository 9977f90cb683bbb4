-- +goose Up
CREATE TABLE jobs (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    type          text NOT NULL,
    argument      text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    run_at        timestamptz NOT NULL
);
CREATE INDEX jobs_due_index ON jobs (run_at);

CREATE TABLE idempotency_records (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key          uuid NOT NULL,
    request_line text NOT NULL,
    result       jsonb,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

-- Serves the scheduled cleanup.
CREATE INDEX notifications_cleanup_index ON notifications (created_at);
