package webpage_test

import (
	"bytes"
	"encoding/xml"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func listSitemapURLs(t *testing.T, server *testutil.Server, sitemapURL string) []string {
	t.Helper()
	var document struct {
		Files []string `xml:"sitemap>loc"`
		Pages []string `xml:"url>loc"`
	}
	require.NoError(t, xml.Unmarshal([]byte(getPage(server.Visitor, sitemapURL)), &document))
	return slices.Concat(document.Files, document.Pages)
}

func TestEveryLocalLinkOfHomePageIsServedAndTranslated(t *testing.T) {
	server := testutil.StartServer(t)
	localLink := regexp.MustCompile(`(?:href|src)="(/[^"]*)"`)
	for _, language := range i18n.Languages {
		links := localLink.FindAllStringSubmatch(getPage(server.Visitor, "/?lang="+string(language)), -1)

		require.NotEmpty(t, links)
		for _, link := range links {
			assert.NotRegexp(t, `[>"]page\.\w+`, getPage(server.Visitor, link[1]))
		}
	}
}

func TestPolicyPagesLinkToContactEmailOrElseToSender(t *testing.T) {
	for contactEmail, expected := range map[string]string{"": "hello@dorobar.test", "privacy@dorobar.test": "privacy@dorobar.test"} {
		server := testutil.StartServerWith(t, map[string]string{"CONTACT_EMAIL": contactEmail})

		for _, pagePath := range []string{"/privacy?lang=en", "/privacy?lang=fa", "/delete-account?lang=en", "/delete-account?lang=fa"} {
			assert.Contains(t, getPage(server.Visitor, pagePath), `href="mailto:`+expected+`"`, pagePath)
		}
	}
}

func TestReferenceListsEveryOperationAndSchema(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	body := getPage(testutil.StartServer(t).Visitor, "/docs")

	assert.Equal(t, bytes.Count(api.SpecYAML, []byte("operationId:")), strings.Count(body, "<details id="))
	assert.Equal(t, len(spec.Components.Schemas), strings.Count(body, `id="schema-`))
}

func TestOpenAPIFileIsServedUnchanged(t *testing.T) {
	assert.Equal(t, string(api.SpecYAML), getPage(testutil.StartServer(t).Visitor, "/openapi.yaml"))
}

func TestSitemapFilesListEachApprovedPlaceOnce(t *testing.T) {
	const copyCount = 10_001
	server := testutil.StartServer(t)
	server.CreatePlace(model.Place{Status: model.PlacePending})
	const columns = `city_id, neighborhood_id, timezone, category_id, name, lat, lng, address, hours, source,
		submitted_at, created_at, search_tokens, search_words, open_minutes`
	require.NoError(t, server.DB.Exec("INSERT INTO places (status, slug, "+columns+") SELECT 'approved', number, "+columns+
		" FROM places, generate_series(1, ?) AS number", copyCount).Error)
	expected := []string{server.URL + "/", server.URL + "/delete-account", server.URL + "/privacy", server.URL + "/rules"}
	for index := range copyCount {
		expected = append(expected, fmt.Sprintf("%s/b/%d", server.URL, index+1))
	}

	fileURLs := listSitemapURLs(t, server, findSubmatch(t, `Sitemap: (\S+)`, getPage(server.Visitor, "/robots.txt")))
	var actual []string
	for _, fileURL := range fileURLs {
		actual = append(actual, listSitemapURLs(t, server, fileURL)...)
	}

	assert.Len(t, fileURLs, 2)
	assert.Equal(t, slices.Sorted(slices.Values(expected)), slices.Sorted(slices.Values(actual)))
}

func TestUnknownSitemapFileAndAssetAreNotFound(t *testing.T) {
	server := testutil.StartServer(t)
	for _, filePath := range []string{"/sitemap-1.xml", "/sitemap--1.xml", "/assets/missing.css"} {
		server.Visitor.Get(filePath).RequireStatus(http.StatusNotFound)
	}
}
