package clocktest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/clock/clocktest"
)

var summerInstant = time.Date(2027, time.July, 1, 7, 0, 0, 0, time.UTC)

func TestFrozenClockReportsCairoTime(t *testing.T) {
	frozen := clocktest.NewFrozen(summerInstant)

	frozen.Advance(time.Hour)

	assert.Equal(t, "2027-07-01T11:00:00+03:00", frozen.Now().Format(time.RFC3339Nano))
}

func TestTickingClockRunsOnAfterItIsSet(t *testing.T) {
	ticking := clocktest.NewTicking(time.Time{})

	ticking.Set(summerInstant)

	assert.Eventually(t, func() bool { return ticking.Now().After(summerInstant) }, time.Minute, time.Millisecond)
}
