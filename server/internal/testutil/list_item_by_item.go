package testutil

import (
	"net/http"
	"net/url"

	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/paging"
)

// ListItemByItem returns every item of the list at path. It requests one item per page,
// so that the cursor of each item is used.
func ListItemByItem[Item any](client *Client, path string) (items []Item) {
	listURL, err := url.Parse(path)
	require.NoError(client.server.t, err)
	query := listURL.Query()
	query.Set("limit", "1")
	for {
		page := Decode[paging.Page[Item]](client.Get(listURL.Path+"?"+query.Encode()), http.StatusOK)
		require.LessOrEqual(client.server.t, len(page.Items), 1)
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		require.NotEqual(client.server.t, query.Get("cursor"), *page.NextCursor, "cursor did not advance")
		query.Set("cursor", *page.NextCursor)
	}
}
