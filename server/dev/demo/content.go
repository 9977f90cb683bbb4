package demo

import (
	"bytes"
	"embed"
	"fmt"

	"go.yaml.in/yaml/v3"

	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/osmhours"
)

//go:embed data
var dataFiles embed.FS

// readData decodes data/<name>.yaml. An unknown key is an error.
func readData[Content any](name string) (content Content, err error) {
	document, err := dataFiles.ReadFile("data/" + name + ".yaml")
	if err != nil {
		return content, err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(document))
	decoder.KnownFields(true)
	if err := decoder.Decode(&content); err != nil {
		return content, fmt.Errorf("decode %s.yaml: %w", name, err)
	}
	return content, nil
}

// openingHours is written in OpenStreetMap's opening_hours syntax.
type openingHours struct {
	hours.Week
}

func (h *openingHours) UnmarshalText(text []byte) (err error) {
	h.Week, err = osmhours.Parse(string(text))
	return err
}
