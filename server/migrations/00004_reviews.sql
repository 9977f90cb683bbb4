-- +goose Up
CREATE TABLE reviews (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    place_id        uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    neighborhood_id uuid NOT NULL REFERENCES neighborhoods,
    rating          integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
    text            text NOT NULL,
    status          text NOT NULL CHECK (status IN ('visible', 'removed')),
    removal_reason  text,
    is_visited      boolean NOT NULL DEFAULT false,
    has_photos      boolean NOT NULL DEFAULT false,
    owner_reply     text,
    reply_at        timestamptz,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    UNIQUE (user_id, place_id),
    CHECK ((owner_reply IS NULL) = (reply_at IS NULL))
);
CREATE INDEX reviews_place_index ON reviews (place_id, created_at, id);
CREATE INDEX reviews_author_index ON reviews (user_id, created_at, id);
-- One index for each review.Filter other than newest.
CREATE INDEX reviews_visited_index ON reviews (place_id, created_at, id) WHERE status = 'visible' AND is_visited;
CREATE INDEX reviews_with_photos_index ON reviews (place_id, created_at, id) WHERE status = 'visible' AND has_photos;
CREATE INDEX reviews_lowest_index ON reviews (place_id, (-rating), created_at, id) INCLUDE (rating) WHERE status = 'visible';
CREATE INDEX reviews_unanswered_first_index
    ON reviews (place_id, ((reply_at IS NULL)::integer), created_at, id) WHERE status = 'visible';

CREATE TABLE photos (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    place_id    uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    review_id   uuid REFERENCES reviews ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    storage_key text NOT NULL UNIQUE,
    width       integer NOT NULL,
    height      integer NOT NULL,
    status      text NOT NULL CHECK (status IN ('visible', 'removed')),
    created_at  timestamptz NOT NULL
);
CREATE INDEX photos_place_index ON photos (place_id, created_at, id);
CREATE INDEX photos_owner_index ON photos (place_id, created_at, id) WHERE status = 'visible' AND review_id IS NULL;
CREATE INDEX photos_review_index ON photos (review_id);
CREATE INDEX photos_user_index ON photos (user_id);

CREATE TABLE reports (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    target_type text NOT NULL CHECK (target_type IN ('review', 'photo', 'reply', 'message')),
    target_id   uuid NOT NULL,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason      text NOT NULL,
    status      text NOT NULL CHECK (status IN ('open', 'upheld', 'dismissed')),
    closed_by   uuid,
    closed_at   timestamptz,
    created_at  timestamptz NOT NULL,
    UNIQUE (target_type, target_id, reporter_id)
);
CREATE INDEX reports_reporter_index ON reports (reporter_id);
CREATE INDEX reports_open_index ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX reports_open_target_index ON reports (target_id, target_type, created_at, id) WHERE status = 'open';
