package search

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/textnorm"
)

// Both sort expressions are index distances, so one KNN scan yields either order. $1 is the origin.
const (
	chordExpression         = "position <-> $1::cube"
	ratingDeficitExpression = "rating_score <-> 5000"
)

// Criteria selects and orders approved places.
type Criteria struct {
	Origin geo.Point
	// RadiusMeters limits the distance from Origin. It is ignored when Bounds is set.
	RadiusMeters int
	Bounds       *geo.Bounds
	// Text and CategoryID do not filter when they are empty.
	Text       string
	CategoryID category.ID
	IsOpenNow  bool
	// SortsByRating orders by places.rating_score before distance.
	SortsByRating bool
}

// SortKey is the position of a place in the results. Every field ascends.
type SortKey struct {
	// RatingDeficit is the maximum rating_score minus the place's. The distance order ignores it.
	RatingDeficit int32     `json:"rating"`
	ChordMeters   float64   `json:"chord"`
	ID            uuid.UUID `json:"id"`
}

// Statement is SQL with its positional arguments. It expects a connection with PlannerSettings.
type Statement struct {
	SQL  string
	Args []any
}

// BuildStatement returns the query for the first rowCount places that follow the optional key after.
func (p *Planner) BuildStatement(criteria Criteria, after *SortKey, rowCount int, now time.Time) Statement {
	statement := Statement{Args: []any{criteria.Origin.FormatCube()}}
	innerCondition, outerCondition := statement.bindArea(criteria)
	source, conditions := "places", append(statement.BindFilters(criteria, now), innerCondition)
	if p.isRare(parseQuery(criteria.Text)) {
		// OFFSET 0 plans the text condition by itself, which leaves places_text_index as its only index.
		source, conditions = "(SELECT * FROM places WHERE "+conditions[0]+" OFFSET 0) AS places", conditions[1:]
	}

	innerOrder, outerOrder := chordExpression, "chord_meters"
	if criteria.SortsByRating {
		innerOrder, outerOrder = ratingDeficitExpression+", "+innerOrder, "rating_deficit, "+outerOrder
	}
	if after != nil {
		values := []any{after.RatingDeficit, after.ChordMeters, after.ID}
		if !criteria.SortsByRating {
			values = values[1:]
		}
		conditions = append(conditions, fmt.Sprintf("(%s, id) > (%s)", innerOrder, statement.BindValues(values...)))
	}

	// Ordering the inner query by id would disable the KNN scan, so it keeps ties for the outer query to order.
	statement.SQL = fmt.Sprintf(`SELECT * FROM (
		SELECT %s, %s AS rating_deficit, %s AS chord_meters FROM %s
		WHERE status = 'approved' AND %s
		ORDER BY %s FETCH FIRST %s ROWS WITH TIES
	) AS candidates WHERE %s ORDER BY %s, id LIMIT %[7]s`,
		PlaceColumns, ratingDeficitExpression, chordExpression, source, strings.Join(conditions, " AND "),
		innerOrder, statement.BindValues(rowCount), outerCondition, outerOrder)
	return statement
}

// bindArea returns the conditions of the inner and the outer query for the bounds or the radius.
func (s *Statement) bindArea(criteria Criteria) (innerCondition, outerCondition string) {
	if bounds := criteria.Bounds; bounds != nil {
		edges := s.BindValues(bounds.West, bounds.South, bounds.East, bounds.North)
		return "is_in_bounds(position, lat, lng, " + edges + ")", "true"
	}
	maxChord := s.BindValues(geo.GetChordMeters(float64(criteria.RadiusMeters)))
	inBoundingCube := "position <@ cube_enlarge($1::cube, " + maxChord + ", 3)"
	if criteria.SortsByRating {
		return inBoundingCube + " AND " + chordExpression + " <= " + maxChord, "true"
	}
	// As an inner condition, the radius would make a short page scan the corners of the cube.
	return inBoundingCube, "chord_meters <= " + maxChord
}

// BindFilters returns the conditions for the text, the category and the open state, in that order.
func (s *Statement) BindFilters(criteria Criteria, now time.Time) []string {
	var conditions []string
	if query := parseQuery(criteria.Text); len(query) > 0 {
		if criteria.CategoryID != "" {
			query = append(query, textnorm.Clause{criteria.CategoryID.GetSearchToken()})
		}
		conditions = append(conditions, "search_tokens @@ "+s.BindValues(query.String())+"::tsquery")
	} else if criteria.CategoryID != "" {
		conditions = append(conditions, "category_id = "+s.BindValues(string(criteria.CategoryID)))
	}
	if criteria.IsOpenNow {
		localTime := "(" + s.BindValues(now) + "::timestamptz AT TIME ZONE timezone)"
		conditions = append(conditions,
			"NOT isempty(open_minutes)", // Skips the time zone conversion for places without hours.
			"open_minutes @> get_minute_of_week("+localTime+")",
			"(reopens_on IS NULL OR reopens_on <= "+localTime+")")
	}
	return conditions
}

// BindValues appends values to Args and returns their comma-separated placeholders.
func (s *Statement) BindValues(values ...any) string {
	placeholders := make([]string, len(values))
	for index, value := range values {
		s.Args = append(s.Args, value)
		placeholders[index] = "$" + strconv.Itoa(len(s.Args))
	}
	return strings.Join(placeholders, ", ")
}

// parseQuery returns the query of text, in which a category word also matches the category's token.
func parseQuery(text string) textnorm.Query {
	query := textnorm.ParseQuery(text)
	for index, clause := range query {
		for _, token := range clause {
			for _, categoryID := range category.ListByPrefix(token) {
				query[index] = append(query[index], categoryID.GetSearchToken())
			}
		}
	}
	return query
}
