// Package migrations embeds the numbered SQL migrations. Released files are never edited.
package migrations

import "embed"

// Files holds the goose migration files.
//
//go:embed *.sql
var Files embed.FS
