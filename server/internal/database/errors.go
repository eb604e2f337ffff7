package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

// SQLSTATE prefixes of errors that end when the database recovers.
var unavailableStatePrefixes = []string{
	"08",  // connection exception
	"53",  // insufficient resources
	"57P", // shutdown or start in progress
}

// SQLSTATEs of a parameter that PostgreSQL cannot represent.
var unstorableValueStates = []string{
	"22003", // numeric value out of range
	"22008", // datetime field overflow
	"22021", // NUL or invalid UTF-8
}

// IsNotFound reports whether err means that a query for one row matched none.
func IsNotFound(err error) bool {
	return errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows)
}

// IsConstraintViolation reports whether err is a violation of the named
// constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}

// IsUnavailable reports whether err means that the database cannot be reached,
// so that the same request can succeed later.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		for _, prefix := range unavailableStatePrefixes {
			if strings.HasPrefix(postgresError.Code, prefix) {
				return true
			}
		}
		return false
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	return errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrConnDone) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

// Classify returns what a client may see of err: err's own apperror.Error,
// service_unavailable for an outage or a timeout, and otherwise internal_error.
func Classify(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	switch {
	case isUnstorableValue(err):
		return apperror.Wrap(err, api.ErrorCodeInvalidRequest, "a value is out of range or is not valid text")
	case IsUnavailable(err):
		return apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "the database is unavailable")
	case errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled), errors.Is(err, sql.ErrTxDone):
		return apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "the request timed out or was cancelled")
	default:
		return apperror.Wrap(err, api.ErrorCodeInternalError, "internal error")
	}
}

func isUnstorableValue(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(unstorableValueStates, postgresError.Code)
}
