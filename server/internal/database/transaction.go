package database

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Row locks, for use with Tx.Clauses.
var (
	ForUpdate      = clause.Locking{Strength: clause.LockingStrengthUpdate}
	ForNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
)

// Tx is one unit of work: a GORM session bound to a context and to one reading
// of the clock. It is not safe for concurrent use.
type Tx struct {
	*gorm.DB
	// Now is the instant that every rule and timestamp of this unit of work uses.
	Now time.Time

	jobs               *jobQueue
	isAutocommit       bool
	afterCommitActions []func()
}

// Transaction runs work in a READ COMMITTED transaction. It commits if work
// returns nil, and otherwise rolls back and returns the error unchanged.
func (db *DB) Transaction(ctx context.Context, work func(tx *Tx) error) error {
	tx := &Tx{jobs: db.jobs}
	err := db.orm.WithContext(ctx).Transaction(func(session *gorm.DB) error {
		tx.DB, tx.Now = session, db.clock.Now()
		return work(tx)
	})
	if err != nil {
		return err
	}
	for _, action := range tx.afterCommitActions {
		action()
	}
	return nil
}

// Autocommit returns a Tx in which each statement commits by itself. Use it
// for reads and for single statements.
func (db *DB) Autocommit(ctx context.Context) *Tx {
	return &Tx{DB: db.orm.WithContext(ctx), Now: db.clock.Now(), jobs: db.jobs, isAutocommit: true}
}

// Context returns the context that the statements of tx run under.
func (tx *Tx) Context() context.Context {
	return tx.Statement.Context
}

// AfterCommit runs action after the transaction commits, and never if it rolls
// back. In autocommit mode it runs action immediately.
func (tx *Tx) AfterCommit(action func()) {
	if tx.isAutocommit {
		action()
		return
	}
	tx.afterCommitActions = append(tx.afterCommitActions, action)
}
