package webpage

import (
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"net/url"
	"path"
	"strings"

	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/storage"
)

//go:embed templates icons/*.svg
var templateFiles embed.FS

// templates holds each page's template by language and name.
var templates = map[i18n.Language]map[string]*template.Template{
	i18n.English: parseTemplates(i18n.English),
	i18n.Persian: parseTemplates(i18n.Persian),
}

// parseTemplates combines the layout and the partials with each page and each document of language.
func parseTemplates(language i18n.Language) map[string]*template.Template {
	layout := template.Must(template.New("layout.gohtml").Funcs(buildFunctions(language)).
		ParseFS(templateFiles, "templates/layout.gohtml", "templates/partials/*"))
	result := map[string]*template.Template{}
	for _, pattern := range []string{"templates/pages/*", "templates/documents/*." + string(language) + ".gohtml"} {
		filePaths, _ := fs.Glob(templateFiles, pattern) // Fails only on a malformed pattern.
		for _, filePath := range filePaths {
			name, _, _ := strings.Cut(path.Base(filePath), ".")
			result[name] = template.Must(template.Must(layout.Clone()).ParseFS(templateFiles, filePath))
		}
	}
	return result
}

func buildFunctions(language i18n.Language) template.FuncMap {
	format := formatter{language}
	return template.FuncMap{
		"t":                 format.translate,
		"formatCount":       format.formatCount,
		"formatDate":        format.formatDate,
		"formatDistance":    format.formatDistance,
		"formatPhone":       format.formatPhone,
		"formatPrice":       format.formatPrice,
		"formatRating":      format.formatRating,
		"formatWalkingTime": format.formatWalkingTime,
		"buildStars":        format.buildStars,
		"selectName":        language.SelectName,
		"localizePath":      func(pagePath string) string { return pagePath + "?lang=" + string(language) },
		"getAssetPath":      getAssetPath,
		"getPhoneURL":       getPhoneURL,
		"getThumbnailKey":   storage.GetThumbnailKey,
		"renderIcon":        renderIcon,
	}
}

// renderIcon returns the markup of icons/<name>.svg. name is a string, a category ID or a transit kind.
func renderIcon(name any) (template.HTML, error) {
	markup, err := templateFiles.ReadFile(fmt.Sprintf("icons/%s.svg", name))
	return template.HTML(markup), err
}

// getPhoneURL returns a tel: URL, a scheme that html/template accepts only as template.URL.
func getPhoneURL(e164Number string) template.URL {
	return template.URL("tel:" + url.PathEscape(e164Number))
}
