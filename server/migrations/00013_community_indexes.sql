-- +goose Up
CREATE INDEX users_suspended_id_index ON users (id) WHERE suspended_at IS NOT NULL;
