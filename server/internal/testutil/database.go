// Package testutil starts the real server on real PostgreSQL, Redis and SMTP for tests.
// Import it from external test packages (package review_test).
package testutil

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/dev/localdb"
	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/database"
	"dorobar.app/server/migrations"
)

const (
	testPoolSize = 6
	// templateLockID serializes the template's creation across test processes.
	templateLockID = 7_265_001
)

// CreateDatabase returns the URL of a migrated, empty database that is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := prepareTemplate()
	require.NoError(t, err)
	ctx := context.Background()
	cluster, err := localdb.ConnectCluster(ctx)
	require.NoError(t, err)
	name := "dorobar_test_" + strings.ToLower(rand.Text())
	require.NoError(t, cluster.CreateDatabase(ctx, name, templateName))
	t.Cleanup(func() {
		require.NoError(t, errors.Join(cluster.DropDatabase(ctx, name), cluster.Close(ctx)))
	})
	return cluster.GetURL(name)
}

// OpenDatabase connects to databaseURL until the end of the test.
func OpenDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := openDatabase(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func openDatabase(databaseURL string) (*gorm.DB, error) {
	return database.Open(database.Options{
		Settings: config.Database{URL: databaseURL, PoolSize: testPoolSize},
		Clock:    clock.System{},
		Logger:   slog.New(slog.DiscardHandler),
	})
}

// prepareTemplate migrates a template database named after the migrations' hash.
var prepareTemplate = sync.OnceValues(func() (name string, err error) {
	ctx := context.Background()
	if name, err = getTemplateName(); err != nil {
		return "", err
	}
	cluster, err := localdb.ConnectCluster(ctx)
	if err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, cluster.Close(ctx)) }()
	if _, err := cluster.Exec(ctx, "SELECT pg_advisory_lock($1)", templateLockID); err != nil {
		return "", err
	}
	if err := cluster.CreateDatabase(ctx, name, "template0"); err != nil {
		return "", err
	}
	db, err := openDatabase(cluster.GetURL(name))
	if err != nil {
		return "", err
	}
	_, err = database.Migrate(ctx, db)
	return name, errors.Join(err, database.Close(db))
})

func getTemplateName() (string, error) {
	paths, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("dorobar_template_%x", hash.Sum(nil)[:6]), nil
}
