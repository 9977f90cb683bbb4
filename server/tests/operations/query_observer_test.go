package operations_test

import (
	"context"
	"database/sql"
	"errors"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/internal/testutil"
)

// observeQueries calls onQuery with the context of each SQL statement that server runs.
func observeQueries(t *testing.T, server *testutil.Server, onQuery func(context.Context)) {
	const callbackName = "test:observe"
	callback := func(query *gorm.DB) {
		if !query.DryRun { // GORM builds a subquery with a dry run.
			onQuery(query.Statement.Context)
		}
	}
	for _, db := range []*gorm.DB{server.DB, server.SearchDB} {
		db.ConnPool = observedPool{db.ConnPool, onQuery}
		require.NoError(t, errors.Join(
			db.Callback().Create().Register(callbackName, callback),
			db.Callback().Query().Register(callbackName, callback),
			db.Callback().Update().Register(callbackName, callback),
			db.Callback().Delete().Register(callbackName, callback),
			db.Callback().Row().Register(callbackName, callback),
			db.Callback().Raw().Register(callbackName, callback),
		))
	}
}

// observedPool reports the queries that bypass GORM's callbacks.
type observedPool struct {
	gorm.ConnPool
	onQuery func(context.Context)
}

func (p observedPool) QueryContext(ctx context.Context, query string, args ...any) (*sql.Rows, error) {
	p.onQuery(ctx)
	return p.ConnPool.QueryContext(ctx, query, args...)
}
