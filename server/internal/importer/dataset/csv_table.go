package dataset

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

const (
	delimiters = ",;\t|"
	// maxTitleRowCount limits the rows above the header.
	maxTitleRowCount = 20
)

// lineEndReplacer also converts the bare CR of Excel's "CSV (Macintosh)", which encoding/csv does not split.
var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// csvTable is a delimited text file whose reader is positioned after the header.
type csvTable struct {
	text   string
	reader *csv.Reader
	header []string
	// columnIndexes has an entry for each known column that the header names.
	columnIndexes map[string]int
}

// openTable finds the delimiter and the row with which the file names every required column.
func openTable(file io.Reader, requiredColumns, optionalColumns []string) (*csvTable, error) {
	content, err := readText(file)
	if err != nil {
		return nil, err
	}
	text := lineEndReplacer.Replace(string(content))
	if !hasText(text) {
		return nil, errors.New("the file is empty")
	}
	fewestMissingColumns := requiredColumns
	for _, delimiter := range delimiters {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma, reader.FieldsPerRecord = delimiter, -1
		reader.TrimLeadingSpace = delimiter != '\t' // Trimming would remove empty tab-separated cells.
		for range maxTitleRowCount + 1 {
			cells, err := reader.Read()
			if err != nil {
				continue // A title need not be valid CSV.
			}
			missingColumns := slices.DeleteFunc(slices.Clone(requiredColumns), func(column string) bool {
				return findColumnIndex(cells, column) >= 0
			})
			if len(missingColumns) == 0 {
				columnIndexes, err := indexColumns(cells, slices.Concat(requiredColumns, optionalColumns))
				return &csvTable{text: text, reader: reader, header: cells, columnIndexes: columnIndexes}, err
			}
			if len(missingColumns) < len(fewestMissingColumns) {
				fewestMissingColumns = missingColumns
			}
		}
	}
	return nil, fmt.Errorf("the CSV header lacks the required columns: %s", strings.Join(fewestMissingColumns, ", "))
}

func findColumnIndex(header []string, column string) int {
	return slices.IndexFunc(header, func(cell string) bool { return FoldName(cell) == FoldName(column) })
}

func indexColumns(header, columns []string) (map[string]int, error) {
	columnIndexes := map[string]int{}
	for _, column := range columns {
		index := findColumnIndex(header, column)
		if index < 0 {
			continue
		}
		if findColumnIndex(header[index+1:], column) >= 0 {
			return nil, fmt.Errorf("the CSV header names column %s twice", column)
		}
		columnIndexes[column] = index
	}
	return columnIndexes, nil
}

// listUnknownColumns returns the names in the header that are neither required nor optional.
func (t *csvTable) listUnknownColumns() []string {
	names := slices.Clone(t.header)
	for _, index := range t.columnIndexes {
		names[index] = ""
	}
	return slices.DeleteFunc(names, func(name string) bool { return !hasText(name) })
}

// readRow returns the next row that is not empty, or io.EOF.
func (t *csvTable) readRow() (csvRow, error) {
	for {
		cells, err := t.reader.Read()
		if err != nil {
			return csvRow{}, err
		}
		if !slices.ContainsFunc(cells, hasText) {
			continue
		}
		lineNumber, _ := t.reader.FieldPos(0)
		if isTerminated := t.text[t.reader.InputOffset()-1] == '\n'; !isTerminated && len(cells) < len(t.header) {
			return csvRow{}, fmt.Errorf("line %d: the file is truncated after %d of %d columns", lineNumber, len(cells), len(t.header))
		}
		return csvRow{table: t, lineNumber: lineNumber, cells: cells}, nil
	}
}

func hasText(cell string) bool {
	return strings.TrimSpace(cell) != ""
}
