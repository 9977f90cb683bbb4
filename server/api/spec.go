// Package api holds the OpenAPI definition and the code generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// SpecYAML is the content of openapi.yaml.
//
//go:embed openapi.yaml
var SpecYAML []byte

// LoadSpec parses SpecYAML once. Callers must not modify the result.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(SpecYAML)
})
