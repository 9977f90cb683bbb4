package i18n

import (
	"encoding/json"
	"io/fs"
	"maps"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listMessageIDs(t *testing.T, language Language) []string {
	t.Helper()
	paths, err := fs.Glob(localeFiles, "locales/*."+string(language)+".json")
	require.NoError(t, err)
	var messageIDs []string
	for _, path := range paths {
		content, err := localeFiles.ReadFile(path)
		require.NoError(t, err)
		var messages map[string]json.RawMessage
		require.NoError(t, json.Unmarshal(content, &messages))
		messageIDs = slices.AppendSeq(messageIDs, maps.Keys(messages))
	}
	slices.Sort(messageIDs)
	return messageIDs
}

func listErrorCodes(t *testing.T) []string {
	t.Helper()
	constructorCall := regexp.MustCompile(`(?:New\((?:apperror\.)?Kind\w+|NewFieldError\([^,]+), "(\w+)"\)`)
	sourceFiles := os.DirFS("..")
	paths, err := fs.Glob(sourceFiles, "*/*.go")
	require.NoError(t, err)
	var codes []string
	for _, path := range paths {
		if strings.HasSuffix(path, "_test.go") {
			continue
		}
		source, err := fs.ReadFile(sourceFiles, path)
		require.NoError(t, err)
		for _, match := range constructorCall.FindAllSubmatch(source, -1) {
			codes = append(codes, string(match[1]))
		}
	}
	return codes
}

func TestEveryMessageExistsInBothLanguages(t *testing.T) {
	assert.Equal(t, listMessageIDs(t, English), listMessageIDs(t, Persian))
}

func TestMessageIDsAreUnique(t *testing.T) {
	messageIDs := listMessageIDs(t, English)

	assert.Equal(t, slices.Compact(slices.Clone(messageIDs)), messageIDs)
}

func TestEveryErrorCodeHasMessage(t *testing.T) {
	messageIDs := listMessageIDs(t, English)
	codes := listErrorCodes(t)

	require.NotEmpty(t, codes)
	for _, code := range codes {
		assert.True(t, slices.Contains(messageIDs, "error."+code), "no message for error code %q", code)
	}
}

func TestMatchLanguage(t *testing.T) {
	for header, expected := range map[string]Language{
		"": English, "fa": Persian, "fa-IR,en;q=0.8": Persian, "de,en;q=0.5": English, ";;;": English,
	} {
		assert.Equal(t, expected, MatchLanguage(header), "Accept-Language %q", header)
	}
}
