package database_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
)

type sortKey struct {
	StartsAt time.Time
	ID       uuid.UUID
}

func getIntSortKey(row int) int { return row }

func TestPaginateReturnsTheCursorOfThePagesLastRow(t *testing.T) {
	page, cursor := database.Paginate([]int{10, 20, 30}, 2, getIntSortKey)

	decoded, err := database.DecodeCursor[int](cursor)
	require.NoError(t, err)
	assert.Equal(t, []int{10, 20}, page)
	assert.Equal(t, new(20), decoded)
}

func TestPaginateReturnsNoCursorOnTheLastPage(t *testing.T) {
	_, cursor := database.Paginate([]int{10, 20}, 2, getIntSortKey)

	assert.Nil(t, cursor)
}

func TestDecodeCursorRefusesMalformedText(t *testing.T) {
	for _, cursor := range []string{"%%%", "bm90IGpzb24", database.EncodeCursor(1), database.EncodeCursor("\x00")} {
		_, err := database.DecodeCursor[string](&cursor)

		assert.True(t, apperror.HasCode(err, api.ErrorCodeInvalidRequest), cursor)
	}
}

func FuzzDecodeCursor(f *testing.F) {
	f.Add(database.EncodeCursor(sortKey{StartsAt: time.Unix(0, 0), ID: uuid.Max}))
	f.Fuzz(func(t *testing.T, cursor string) {
		if _, err := database.DecodeCursor[sortKey](&cursor); err != nil {
			assert.True(t, apperror.HasCode(err, api.ErrorCodeInvalidRequest))
		}
	})
}
