package ratelimit

import (
	"sync"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

// ConcurrencyLimiter allows each key a fixed number of actions at the same time.
type ConcurrencyLimiter struct {
	actionName string
	limit      int

	mutex      sync.Mutex
	countByKey map[string]int
}

// NewConcurrencyLimiter returns a ConcurrencyLimiter. actionName is the plural noun that its errors use.
func NewConcurrencyLimiter(actionName string, limit int) *ConcurrencyLimiter {
	return &ConcurrencyLimiter{actionName: actionName, limit: limit, countByKey: map[string]int{}}
}

// Acquire starts an action of key, which the caller ends with Release. It returns rate_limited past the limit.
func (l *ConcurrencyLimiter) Acquire(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.countByKey[key] >= l.limit {
		return apperror.New(api.ErrorCodeRateLimited, "more than %d concurrent %s", l.limit, l.actionName)
	}
	l.countByKey[key]++
	return nil
}

// Release ends an action that Acquire admitted.
func (l *ConcurrencyLimiter) Release(key string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.countByKey[key]--
	if l.countByKey[key] == 0 {
		delete(l.countByKey, key)
	}
}
