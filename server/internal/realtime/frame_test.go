package realtime

import (
	"bytes"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const notifyPayloadLimit = 8000

func FuzzFramesReassembleToTheMessage(f *testing.F) {
	f.Add([]byte{0})
	f.Add(bytes.Repeat([]byte{' '}, maxChunkSize))
	f.Add(bytes.Repeat([]byte{0xff}, 3*maxChunkSize+1))
	f.Fuzz(func(t *testing.T, message []byte) {
		var frames assembler
		var assembled []byte
		for _, payload := range encodeFrames(uuid.Max, message) {
			require.Less(t, len(payload), notifyPayloadLimit)
			parsed, err := parseFrame(payload)
			require.NoError(t, err)
			assembled, err = frames.add(parsed)
			require.NoError(t, err)
		}
		assert.True(t, bytes.Equal(message, assembled))
	})
}

func FuzzMalformedFrameDoesNotPanic(f *testing.F) {
	f.Add("")
	f.Add(uuid.Max.String() + " -1 0 AA==")
	f.Fuzz(func(_ *testing.T, payload string) {
		if parsed, err := parseFrame(payload); err == nil {
			_, _ = new(assembler).add(parsed)
		}
	})
}

func TestAssemblerRefusesAFrameOutOfOrder(t *testing.T) {
	_, err := new(assembler).add(frame{index: 1, count: 2})

	assert.ErrorContains(t, err, "expected frame 0")
}
