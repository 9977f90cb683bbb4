package dataset

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/textnorm"
)

// maxIDLength, in code points, keeps a source key within the size of an index entry.
const maxIDLength = 255

// numberReplacer converts decimal commas, Persian decimal separators and the minus sign,
// and removes the direction marks that right-to-left spreadsheets put around numbers.
var numberReplacer = strings.NewReplacer(",", ".", "٫", ".", "/", ".", "−", "-", "\u200e", "", "\u200f", "")

var wholeNumberPattern = regexp.MustCompile(`^(\d+)[.,]0+$`)

// WarningHandler receives each error that affects only one row or one column of a file.
type WarningHandler func(warning error)

type csvRow struct {
	table      *csvTable
	lineNumber int
	cells      []string
}

// parseRows converts the rows of table with parseRow, which returns a record and its source key.
// It skips invalid and duplicate rows with a warning, and fails when no row is left.
func parseRows[Row any](table *csvTable, warn WarningHandler, parseRow func(csvRow) (Row, string, error)) (Records[Row], error) {
	var records Records[Row]
	lineNumberByKey := map[string]int{}
	for {
		row, err := table.readRow()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return Records[Row]{}, err
		}
		var record Row
		var key string
		if err = row.checkCellCount(); err == nil {
			record, key, err = parseRow(row)
		}
		switch {
		case errors.Is(err, errNotStop):
			records.Skipped.Add(SkipNotStop, 1)
		case err != nil:
			warn(fmt.Errorf("%w; row skipped", err))
			records.Skipped.Add(SkipInvalidRow, 1)
		case lineNumberByKey[key] != 0:
			warn(fmt.Errorf("line %d: duplicate of line %d (%s); row skipped", row.lineNumber, lineNumberByKey[key], key))
			records.Skipped.Add(SkipDuplicate, 1)
		default:
			lineNumberByKey[key] = row.lineNumber
			records.Rows = append(records.Rows, record)
		}
	}
	if len(records.Rows) == 0 {
		return Records[Row]{}, errors.New("the file has no valid rows to import")
	}
	return records, nil
}

// checkCellCount detects an unquoted delimiter, which shifts the later cells to other columns.
func (r csvRow) checkCellCount() error {
	if columnCount := len(r.table.header); len(r.cells) > columnCount && slices.ContainsFunc(r.cells[columnCount:], hasText) {
		return fmt.Errorf("line %d, column %d: the header has only %d columns, so quote values that contain %q",
			r.lineNumber, columnCount+1, columnCount, r.table.reader.Comma)
	}
	return nil
}

// getText returns "" when the table or the row lacks column.
func (r csvRow) getText(column string) string {
	if index, ok := r.table.columnIndexes[column]; ok && index < len(r.cells) {
		return normalizeSpace(r.cells[index])
	}
	return ""
}

// getCode returns an identifier without the digit set and zero fraction that a spreadsheet gave it.
func (r csvRow) getCode(column string) string {
	return wholeNumberPattern.ReplaceAllString(textnorm.FoldDigits(r.getText(column)), "$1")
}

func (r csvRow) checkLength(column string, minLength, maxLength int) error {
	if length := utf8.RuneCountInString(r.getText(column)); length < minLength || length > maxLength {
		return r.newCellError(column, fmt.Sprintf("%d to %d characters", minLength, maxLength))
	}
	return nil
}

func (r csvRow) parseLocation(latColumn, lngColumn string) (geo.Point, error) {
	lat, latError := r.parseDegrees(latColumn, maxLatDegrees)
	lng, lngError := r.parseDegrees(lngColumn, maxLngDegrees)
	return geo.Point{Lat: lat, Lng: lng}, cmp.Or(latError, lngError)
}

func (r csvRow) parseDegrees(column string, maxDegrees float64) (float64, error) {
	degrees, err := strconv.ParseFloat(numberReplacer.Replace(textnorm.FoldDigits(r.getText(column))), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > maxDegrees {
		return 0, r.newCellError(column, fmt.Sprintf("decimal degrees from -%[1]g to %[1]g", maxDegrees))
	}
	return degrees, nil
}

func (r csvRow) newCellError(column, expected string) error {
	return fmt.Errorf("line %d, column %s: expected %s, found %.60q", r.lineNumber, column, expected, r.getText(column))
}
