-- +goose Up
CREATE TABLE users (
    id                     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                  text NOT NULL UNIQUE,
    display_name           text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 40),
    avatar_key             text,
    home_neighborhood_id   uuid REFERENCES neighborhoods,
    role                   text NOT NULL CHECK (role IN ('member', 'owner', 'moderator')),
    language               text NOT NULL CHECK (language IN ('en', 'fa')),
    points                 integer NOT NULL DEFAULT 0 CHECK (points >= 0),
    review_count           integer NOT NULL DEFAULT 0 CHECK (review_count >= 0),
    upheld_report_count    integer NOT NULL DEFAULT 0,
    shares_check_ins       boolean NOT NULL DEFAULT false,
    emails_unread_messages boolean NOT NULL DEFAULT true,
    push_token             text,
    rules_accepted_at      timestamptz,
    suspended_at           timestamptz,
    suspension_reason      text,
    created_at             timestamptz NOT NULL
);
CREATE INDEX users_avatar_key_index ON users (avatar_key) WHERE avatar_key IS NOT NULL;
CREATE INDEX users_suspended_index ON users (id) WHERE suspended_at IS NOT NULL;

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_expiry_index ON sign_in_codes (expires_at);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);
CREATE INDEX sessions_expiry_index ON sessions (expires_at);
