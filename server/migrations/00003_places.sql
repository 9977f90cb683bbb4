-- +goose Up
CREATE TABLE places (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    city_id          uuid NOT NULL REFERENCES cities,
    neighborhood_id  uuid NOT NULL REFERENCES neighborhoods,
    timezone         text NOT NULL,
    category_id      text NOT NULL CHECK (category_id IN (
        'restaurant', 'cafe', 'bakery', 'grocery', 'store', 'gym', 'pool', 'salon', 'repair', 'clinic', 'pharmacy'
    )),
    name             text NOT NULL CHECK (name <> ''),
    name_en          text,
    lat              float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng              float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
    address          text NOT NULL,
    phone            text,
    hours            jsonb NOT NULL,
    reopens_on       date,
    owner_id         uuid REFERENCES users ON DELETE SET NULL,
    status           text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'hidden')),
    status_reason    text,
    slug             text NOT NULL UNIQUE CHECK (slug <> ''),
    source           text NOT NULL CHECK (source IN ('osm', 'csv', 'owner')),
    source_key       text,
    is_curated       boolean NOT NULL DEFAULT false,
    rating_avg       float8 NOT NULL DEFAULT 0,
    rating_count     integer NOT NULL DEFAULT 0,
    rating_histogram jsonb NOT NULL DEFAULT '[0,0,0,0,0]',
    photo_count      integer NOT NULL DEFAULT 0,
    cover_photo_id   uuid,
    cover_key        text,
    menu_updated_at  timestamptz,
    submitted_at     timestamptz NOT NULL,
    created_at       timestamptz NOT NULL,
    position         cube GENERATED ALWAYS AS (sphere_point(lat, lng)) STORED,
    -- The Bayesian average in thousandths of a star, with a prior of five 3-star reviews; 0 when unrated.
    rating_score     integer GENERATED ALWAYS AS (
        CASE WHEN rating_count = 0 THEN 0 ELSE 1000 * (rating_avg * rating_count + 3 * 5) / (rating_count + 5) END
    ) STORED,
    search_tokens    tsvector NOT NULL,
    search_words     text NOT NULL,
    open_minutes     int4multirange NOT NULL,
    UNIQUE (city_id, source, source_key)
);
CREATE INDEX places_owner_index ON places (owner_id, created_at, id) WHERE owner_id IS NOT NULL;

CREATE TABLE menu_items (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    place_id    uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    sort_index  integer NOT NULL,
    name        text NOT NULL CHECK (name <> ''),
    price       bigint NOT NULL CHECK (price >= 0),
    description text,
    UNIQUE (place_id, sort_index)
);

CREATE TABLE saved_places (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    place_id   uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, place_id)
);
CREATE INDEX saved_places_place_index ON saved_places (place_id, created_at);
