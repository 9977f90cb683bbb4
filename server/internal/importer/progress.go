package importer

import (
	"fmt"
	"io"
	"os"

	"github.com/schollz/progressbar/v3"
	"golang.org/x/term"
)

// progressReporter ignores write errors: a closed stderr must not fail an import.
type progressReporter struct {
	writer io.Writer
}

func (r progressReporter) printStage(description string) {
	_, _ = fmt.Fprintln(r.writer, description)
}

func (r progressReporter) printWarning(warning error) {
	_, _ = fmt.Fprintln(r.writer, "Warning:", warning)
}

// startBar returns a function that advances a progress bar, which only a terminal shows.
func (r progressReporter) startBar(totalRowCount int) func(rowCount int) {
	if file, isFile := r.writer.(*os.File); !isFile || !term.IsTerminal(int(file.Fd())) {
		return func(int) {}
	}
	bar := progressbar.NewOptions(totalRowCount,
		progressbar.OptionSetWriter(r.writer), progressbar.OptionShowCount(), progressbar.OptionClearOnFinish())
	return func(rowCount int) { _ = bar.Add(rowCount) }
}
