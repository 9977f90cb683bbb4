// Package similarity finds the listed places that a business may duplicate.
package similarity

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
)

const (
	radiusMeters  = 300
	maxMatchCount = 5
	// maxCandidateCount bounds the names compared with one subject, nearest first.
	maxCandidateCount = 500
)

// Match is an approved place with its distance from the subject whose name it resembles.
type Match struct {
	Place          model.Place
	DistanceMeters float64
}

// candidate is an approved place within radiusMeters of subjects[SubjectIndex].
type candidate struct {
	SubjectIndex int
	ID           uuid.UUID
	Name         string
	NameEn       *string
}

// FindMatches returns the matches of each subject by the subject's ID, nearest first, in at most
// two queries. It reads the ID, names and Location of a subject, which need not be stored.
func FindMatches(db *gorm.DB, subjects ...model.Place) (map[uuid.UUID][]Match, error) {
	candidates, err := listCandidates(db, subjects)
	if err != nil {
		return nil, fmt.Errorf("list duplicate candidates: %w", err)
	}
	candidates = selectSimilar(candidates, subjects)
	placesByID, err := loadPlaces(db, candidates)
	if err != nil {
		return nil, fmt.Errorf("load similar places: %w", err)
	}
	matchesByID := map[uuid.UUID][]Match{}
	for _, similar := range candidates {
		subject, row := subjects[similar.SubjectIndex], placesByID[similar.ID]
		match := Match{Place: row, DistanceMeters: geo.GetDistanceMeters(subject.Location, row.Location)}
		matchesByID[subject.ID] = append(matchesByID[subject.ID], match)
	}
	return matchesByID, nil
}

func listCandidates(db *gorm.DB, subjects []model.Place) ([]candidate, error) {
	if len(subjects) == 0 {
		return nil, nil
	}
	var rowPlaceholders []string
	var rowValues []any
	for index, subject := range subjects {
		rowPlaceholders = append(rowPlaceholders, "(CAST(? AS integer), sphere_point(?, ?))")
		rowValues = append(rowValues, index, subject.Location.Lat, subject.Location.Lng)
	}
	var candidates []candidate
	err := db.Raw(`
		SELECT subject_index, id, name, name_en
		FROM (VALUES ?) AS subjects (subject_index, origin), LATERAL (
			SELECT id, name, name_en, position <-> origin AS distance
			FROM places
			WHERE status = 'approved' AND position <@ cube_enlarge(origin, ?, 3)
			ORDER BY distance
			LIMIT ?
		) AS nearby
		WHERE distance <= ?
		ORDER BY distance, id`,
		gorm.Expr(strings.Join(rowPlaceholders, ", "), rowValues...), radiusMeters, maxCandidateCount, radiusMeters,
	).Find(&candidates).Error
	return candidates, err
}

// selectSimilar keeps the first maxMatchCount candidates of each subject that have a similar name.
func selectSimilar(candidates []candidate, subjects []model.Place) []candidate {
	subjectNames := make([][]parsedName, len(subjects))
	for index, subject := range subjects {
		subjectNames[index] = parseNames(subject.Name, subject.NameEn)
	}
	matchCounts := make([]int, len(subjects))
	var selected []candidate
	for _, nearby := range candidates {
		index := nearby.SubjectIndex
		if nearby.ID != subjects[index].ID && matchCounts[index] < maxMatchCount &&
			haveSimilarName(subjectNames[index], parseNames(nearby.Name, nearby.NameEn)) {
			matchCounts[index]++
			selected = append(selected, nearby)
		}
	}
	return selected
}

func loadPlaces(db *gorm.DB, candidates []candidate) (map[uuid.UUID]model.Place, error) {
	placeIDs := make([]uuid.UUID, len(candidates))
	for index, similar := range candidates {
		placeIDs[index] = similar.ID
	}
	var rows []model.Place
	err := db.Find(&rows, "id IN ?", placeIDs).Error
	placesByID := make(map[uuid.UUID]model.Place, len(rows))
	for _, row := range rows {
		placesByID[row.ID] = row
	}
	return placesByID, err
}
