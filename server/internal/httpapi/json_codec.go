package httpapi

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes responses with go-json, which is faster, and decodes requests with encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
