package importer

import (
	"math/rand/v2"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// batchRowCount keeps an insert of places under PostgreSQL's limit of 65,535 parameters.
const batchRowCount = 1000

// upsertRows inserts rows in batches. Where a row's ID exists, it updates columns instead,
// provided that the stored row meets conditions.
func upsertRows[Row any](tx *gorm.DB, rows []Row, columns []string, conditions ...clause.Expression) *gorm.DB {
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns(columns),
		Where:     clause.Where{Exprs: conditions},
	}).CreateInBatches(rows, batchRowCount)
}

// shuffleRows removes a file's spatial order. A GiST index on cube splits unevenly when points
// arrive in order along a line, so that its size and the insert time grow quadratically.
func shuffleRows[Row any](rows []Row) {
	rand.Shuffle(len(rows), func(i, j int) { rows[i], rows[j] = rows[j], rows[i] })
}

func indexRows[Row any](rows []Row, getKey func(*Row) string) map[string]*Row {
	rowByKey := make(map[string]*Row, len(rows))
	for index := range rows {
		rowByKey[getKey(&rows[index])] = &rows[index]
	}
	return rowByKey
}

func isOptionalEqual(a, b *string) bool {
	return a == b || a != nil && b != nil && *a == *b
}
