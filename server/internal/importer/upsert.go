package importer

import (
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
