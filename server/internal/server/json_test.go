package server_test

import (
	"encoding/json"
	"reflect"
	"strings"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/clock"
)

func TestResponseEncodingEqualsTheStandardLibrary(t *testing.T) {
	t.Parallel()
	const year2100 = 4_102_444_800_000_000
	generateTime := rapid.Map(rapid.Int64Range(0, year2100), func(microseconds int64) time.Time {
		return clock.Normalize(time.UnixMicro(microseconds))
	})
	generateExport := rapid.MakeCustom[api.AccountExport](rapid.MakeConfig{
		Types: map[reflect.Type]*rapid.Generator[any]{reflect.TypeFor[time.Time](): generateTime.AsAny()},
	})

	rapid.Check(t, func(t *rapid.T) {
		export := generateExport.Draw(t, "export")
		var expected, actual strings.Builder

		require.NoError(t, json.NewEncoder(&expected).Encode(export))
		require.NoError(t, runtime.JSONMarshalWrite(&actual, export))

		require.Equal(t, expected.String(), actual.String())
	})
}
