package realtime

import (
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
)

// maxChunkSize keeps a frame, with base64 and its header, under NOTIFY's limit of 8,000 bytes.
const maxChunkSize = 5700

// frame is one NOTIFY payload: "<node id> <index> <count> <base64 chunk>".
type frame struct {
	nodeID uuid.UUID
	index  int
	count  int
	chunk  []byte
}

// encodeFrames splits message into NOTIFY payloads.
func encodeFrames(nodeID uuid.UUID, message []byte) []string {
	chunks := slices.Collect(slices.Chunk(message, maxChunkSize))
	payloads := make([]string, len(chunks))
	for index, chunk := range chunks {
		payloads[index] = fmt.Sprintf("%s %d %d %s", nodeID, index, len(chunks), base64.StdEncoding.EncodeToString(chunk))
	}
	return payloads
}

func parseFrame(payload string) (frame, error) {
	const fieldCount = 4
	fields := strings.SplitN(payload, " ", fieldCount)
	if len(fields) != fieldCount {
		return frame{}, fmt.Errorf("frame has %d fields, expected %d", len(fields), fieldCount)
	}
	nodeID, nodeErr := uuid.Parse(fields[0])
	index, indexErr := strconv.Atoi(fields[1])
	count, countErr := strconv.Atoi(fields[2])
	chunk, chunkErr := base64.StdEncoding.DecodeString(fields[3])
	if err := errors.Join(nodeErr, indexErr, countErr, chunkErr); err != nil {
		return frame{}, fmt.Errorf("parse frame: %w", err)
	}
	return frame{nodeID: nodeID, index: index, count: count, chunk: chunk}, nil
}

// assembler joins frames. PostgreSQL delivers the notifications of one
// transaction together and in order, so one message is in progress at a time.
type assembler struct {
	message   []byte
	nextIndex int
}

// add returns the whole message after its last frame, and nil before.
func (a *assembler) add(next frame) ([]byte, error) {
	if next.index != a.nextIndex || next.index >= next.count {
		err := fmt.Errorf("got frame %d of %d, expected frame %d", next.index, next.count, a.nextIndex)
		*a = assembler{}
		return nil, err
	}
	a.message = append(a.message, next.chunk...)
	a.nextIndex++
	if a.nextIndex < next.count {
		return nil, nil
	}
	message := a.message
	*a = assembler{}
	return message, nil
}
