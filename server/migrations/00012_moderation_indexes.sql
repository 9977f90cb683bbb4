-- +goose Up
-- Partial, so that imports, which insert approved places, do not maintain it.
CREATE INDEX places_unapproved_index ON places (status, submitted_at, id) WHERE status <> 'approved';

CREATE INDEX users_created_index ON users (created_at, id);
