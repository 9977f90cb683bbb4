-- +goose Up
-- In both indexes, rating_score serves the rating order and lng serves is_in_bounds.
CREATE INDEX places_search_index ON places
USING gist (position, search_tokens tsvector_ops (siglen = 1024), rating_score, lng)
WHERE status = 'approved';

-- The redundant IS NOT NULL keeps the planner from choosing this index for a query without a category.
CREATE INDEX places_category_search_index ON places
USING gist (category_id, position, rating_score, lng)
WHERE status = 'approved' AND category_id IS NOT NULL;

-- Serves rare words, for which a KNN scan would visit most of the area. Every search would have to
-- read a pending list, so there is none.
CREATE INDEX places_text_index ON places USING gin (search_tokens) WITH (fastupdate = off);

-- Inlined by the planner. The cube is the latitude range as an index condition: unbounded in x and y,
-- and padded by one meter in z.
CREATE FUNCTION is_in_bounds(
    sphere_position cube, lat float8, lng float8, west float8, south float8, east float8, north float8
) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lng BETWEEN west AND east AND lat BETWEEN south AND north AND sphere_position <@ cube(
    ARRAY['-Infinity', '-Infinity', (sphere_point(south, 0) -> 3) - 1],
    ARRAY['Infinity', 'Infinity', (sphere_point(north, 0) -> 3) + 1]
);

-- The minutes since Saturday 00:00, the unit of places.open_minutes. 2000-01-01 was a Saturday.
CREATE FUNCTION get_minute_of_week(local_time timestamp) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(date_part('epoch', local_time - timestamp '2000-01-01') / 60)::integer % (7 * 24 * 60);
