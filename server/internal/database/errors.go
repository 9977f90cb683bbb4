package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// transientErrorClasses are the SQLSTATE classes for connection exceptions, transaction
// rollbacks, insufficient resources and operator intervention (shutdown, statement timeout).
var transientErrorClasses = []string{"08", "40", "53", "57"}

// readOnlyErrorCode is the SQLSTATE of a write to a standby that a failover has not promoted yet.
const readOnlyErrorCode = "25006"

// IsTransient reports whether err is a connection failure, timeout or rollback that a retry can fix.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientErrorClasses, postgresError.Code[:2]) || postgresError.Code == readOnlyErrorCode
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, sql.ErrTxDone) || // database/sql rolls back a transaction whose context has ended.
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.Canceled)
}
