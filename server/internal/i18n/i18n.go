// Package i18n translates the text that the server shows to users.
// Messages are in locales/<feature>.<language>.json.
package i18n

import (
	"embed"
	"io/fs"
	"maps"
	"strconv"
	"strings"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// Language is a supported interface language.
type Language string

// Languages.
const (
	English Language = "en"
	Persian Language = "fa"
)

// Languages holds every language; the first is the default.
var Languages = []Language{English, Persian}

// Params holds the values of a message's {{.Name}} placeholders.
type Params map[string]string

//go:embed locales/*.json
var localeFiles embed.FS

var (
	localizers      = loadLocalizers()
	languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Persian})
)

// MatchLanguage returns the best language for an Accept-Language header.
func MatchLanguage(acceptLanguage string) Language {
	_, index := language.MatchStrings(languageMatcher, acceptLanguage)
	return Languages[index]
}

// Translate renders the message messageID, or returns messageID when it does not exist.
func (l Language) Translate(messageID string, params Params) string {
	return l.localize(&goi18n.LocalizeConfig{MessageID: messageID, TemplateData: params})
}

// TranslatePlural renders the plural form of messageID for count, which it passes as {{.Count}}.
func (l Language) TranslatePlural(messageID string, count int, params Params) string {
	data := Params{"Count": l.LocalizeDigits(strconv.Itoa(count))}
	maps.Copy(data, params)
	return l.localize(&goi18n.LocalizeConfig{MessageID: messageID, PluralCount: count, TemplateData: data})
}

// LocalizeDigits replaces ASCII digits with the language's digits.
func (l Language) LocalizeDigits(text string) string {
	if l != Persian {
		return text
	}
	return strings.Map(func(r rune) rune {
		if r >= '0' && r <= '9' {
			return '۰' + r - '0'
		}
		return r
	}, text)
}

// SelectName returns nameEn in English when it is set, and name otherwise.
func (l Language) SelectName(name string, nameEn *string) string {
	if l == English && nameEn != nil {
		return *nameEn
	}
	return name
}

func (l Language) localize(config *goi18n.LocalizeConfig) string {
	text, err := localizers[l].Localize(config)
	if err != nil {
		return config.MessageID
	}
	return text
}

func loadLocalizers() map[Language]*goi18n.Localizer {
	bundle := goi18n.NewBundle(language.English)
	paths, _ := fs.Glob(localeFiles, "locales/*.json") // Fails only on a malformed pattern.
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(err)
		}
	}
	result := map[Language]*goi18n.Localizer{}
	for _, supported := range Languages {
		result[supported] = goi18n.NewLocalizer(bundle, string(supported))
	}
	return result
}
