package server

import (
	stdjson "encoding/json"
	"io"

	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"
)

func init() {
	runtime.SetJSONCodec(responseCodec{})
}

// responseCodec encodes responses several times faster than encoding/json, with the
// same output. Decoding, which takes untrusted input, stays with encoding/json.
type responseCodec struct {
	runtime.StdJSONCodec
}

// MarshalWrite implements runtime.StreamingJSONCodec.
func (responseCodec) MarshalWrite(writer io.Writer, value any) error {
	return json.NewEncoder(writer).Encode(value)
}

// UnmarshalRead implements runtime.StreamingJSONCodec.
func (responseCodec) UnmarshalRead(reader io.Reader, value any) error {
	return stdjson.NewDecoder(reader).Decode(value)
}
