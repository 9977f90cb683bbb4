-- +goose Up
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- The 3-D point in meters on the sphere of geo.EarthRadiusMeters.
-- Ordering by chord length (<->) equals ordering by haversine distance.
-- Adding a full turn keeps an angle such as 1e-323 from raising an underflow error.
CREATE FUNCTION sphere_point(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
    6371008.8 * cos(radians(lat + 360)) * cos(radians(lng + 360)),
    6371008.8 * cos(radians(lat + 360)) * sin(radians(lng + 360)),
    6371008.8 * sin(radians(lat + 360))
]);

CREATE TABLE cities (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name         text NOT NULL CHECK (name <> ''),
    name_fa      text,
    timezone     text NOT NULL,
    country_code text NOT NULL,
    calendar     text NOT NULL CHECK (calendar IN ('gregorian', 'persian'))
);
CREATE UNIQUE INDEX cities_name_key ON cities (lower(name));

CREATE TABLE neighborhoods (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    city_id       uuid NOT NULL REFERENCES cities,
    source_key    text NOT NULL,
    name          text NOT NULL CHECK (name <> ''),
    name_en       text,
    center_lat    float8 NOT NULL,
    center_lng    float8 NOT NULL,
    boundary      jsonb,
    west          float8 NOT NULL,
    south         float8 NOT NULL,
    east          float8 NOT NULL,
    north         float8 NOT NULL,
    search_tokens tsvector NOT NULL,
    position      cube GENERATED ALWAYS AS (sphere_point(center_lat, center_lng)) STORED,
    UNIQUE (city_id, source_key)
);
CREATE INDEX neighborhoods_position_index ON neighborhoods USING gist (position);
CREATE INDEX neighborhoods_bounds_index ON neighborhoods (west, east, south, north);

CREATE TABLE transit_stops (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    city_id    uuid NOT NULL REFERENCES cities,
    source_key text NOT NULL,
    kind       text NOT NULL CHECK (kind IN ('bus', 'metro')),
    name       text NOT NULL CHECK (name <> ''),
    name_en    text,
    lat        float8 NOT NULL,
    lng        float8 NOT NULL,
    position   cube GENERATED ALWAYS AS (sphere_point(lat, lng)) STORED,
    UNIQUE (city_id, source_key)
);
CREATE INDEX transit_stops_position_index ON transit_stops USING gist (kind, position);
