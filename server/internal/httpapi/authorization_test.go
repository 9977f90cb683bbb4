package httpapi_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// listProtectedRoutes returns the method and a sample path of each operation that requires securityScheme.
func listProtectedRoutes(t *testing.T, securityScheme string) (routes []struct{ method, path string }) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	for template, pathItem := range spec.Paths.Map() {
		path := regexp.MustCompile(`\{\w+\}`).ReplaceAllString(template, uuid.NewString())
		for method, operation := range pathItem.Operations() {
			if requirements := *operation.Security; len(requirements) == 1 && requirements[0][securityScheme] != nil {
				routes = append(routes, struct{ method, path string }{method, path})
			}
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func TestEveryMemberRouteRefusesVisitor(t *testing.T) {
	visitor := testutil.StartServer(t).Visitor

	for _, route := range listProtectedRoutes(t, "member") {
		visitor.SendJSON(route.method, route.path, nil).RequireError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestEveryModeratorRouteRefusesMember(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	for _, route := range listProtectedRoutes(t, "moderator") {
		member.SendJSON(route.method, route.path, nil).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestInvalidTokenBrowsesAsVisitor(t *testing.T) {
	server := testutil.StartServer(t)
	placeID := server.CreatePlace(model.Place{}).ID

	server.Visitor.WithToken("invalid").Get("/places/" + placeID.String()).RequireStatus(http.StatusOK)
}
