package upload

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzParsePathAcceptsOnlyCanonicalPaths(f *testing.F) {
	f.Add("license/01a2ff2e-22df-7056-a38b-ed5526f308f8")
	f.Add("license/urn:uuid:01a2ff2e-22df-7056-a38b-ed5526f308f8")
	f.Add("../01a2ff2e-22df-7056-a38b-ed5526f308f8")
	f.Fuzz(func(t *testing.T, path string) {
		if _, isValid := parsePath(path); isValid {
			assert.Regexp(t, `^[a-z_]+/[0-9a-f-]{36}$`, path)
		}
	})
}
