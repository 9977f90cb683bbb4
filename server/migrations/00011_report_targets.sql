-- +goose Up
-- Foreign keys derived from the target, so that deleting it by any path deletes its reports.
ALTER TABLE reports
    ADD review_id uuid GENERATED ALWAYS AS (CASE WHEN target_type IN ('review', 'reply') THEN target_id END) STORED
        REFERENCES reviews ON DELETE CASCADE,
    ADD photo_id uuid GENERATED ALWAYS AS (CASE WHEN target_type = 'photo' THEN target_id END) STORED
        REFERENCES photos ON DELETE CASCADE,
    ADD message_id uuid GENERATED ALWAYS AS (CASE WHEN target_type = 'message' THEN target_id END) STORED
        REFERENCES messages ON DELETE CASCADE;
CREATE INDEX reports_review_index ON reports (review_id) WHERE review_id IS NOT NULL;
CREATE INDEX reports_photo_index ON reports (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX reports_message_index ON reports (message_id) WHERE message_id IS NOT NULL;
