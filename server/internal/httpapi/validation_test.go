package httpapi_test

import (
	"net/http"
	"runtime"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func getFieldErrors(response testutil.Response) map[string]string {
	return *response.RequireError(http.StatusBadRequest, "invalid_input").Fields
}

func TestValidationNamesFieldInBothLanguages(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()
	for language, expectedText := range map[string]string{"en": "at most 40 characters", "fa": "۴۰"} {
		response := member.WithHeader("Accept-Language", language).Patch("/me", testutil.JSON{"displayName": strings.Repeat("a", 41)})

		assert.Contains(t, getFieldErrors(response)["displayName"], expectedText)
	}
}

func TestValidationNamesFieldsOfEveryAllOfBranch(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	response := member.Post("/reviews", testutil.JSON{"rating": 6, "text": true})

	assert.Equal(t, map[string]string{
		"rating": "Must be at most 5.", "text": "This value is not valid.", "placeId": "This is required.",
	}, getFieldErrors(response))
}

func TestValidationNamesNestedField(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	response := member.Post("/businesses", testutil.JSON{"hours": []testutil.JSON{{"weekday": -1, "opens": "09:00"}}})

	assert.Subset(t, getFieldErrors(response), map[string]string{
		"hours.0.weekday": "Must be at least 0.", "hours.0.closes": "This is required.",
	})
}

func TestValidationNamesParameter(t *testing.T) {
	visitor := testutil.StartServer(t).Visitor
	for path, expectedField := range map[string]string{
		"/places/123": "id", "/places?lng=51": "lat", "/places?lat=&lng=51": "lat", "/places?lat=NaN&lng=51": "lat",
		"/places?lat=35&lng=Inf": "lng", "/neighborhoods?limit=101": "limit", "/neighborhoods?limit=many": "limit",
		"/neighborhoods?limit=": "limit", "/neighborhoods?limit=0144": "limit",
	} {
		assert.Contains(t, getFieldErrors(visitor.Get(path)), expectedField, path)
	}
}

func TestValidationNamesMalformedIdempotencyKey(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	response := member.WithHeader("Idempotency-Key", "123").Patch("/me", testutil.JSON{})

	assert.Contains(t, getFieldErrors(response), "Idempotency-Key")
}

func TestOversizedArrayIsRefusedWithoutValidatingItsItems(t *testing.T) {
	business, owner := testutil.StartServer(t).CreateOwnedPlace(model.Place{})

	response := owner.Put("/businesses/"+business.ID.String()+"/menu", testutil.JSON{"menuItems": make([]struct{}, 340_000)})

	assert.Equal(t, map[string]string{"menuItems": "Use at most 200 items."}, getFieldErrors(response))
}

func TestValidationNamesFieldOfLargeAllOfBody(t *testing.T) {
	member := testutil.StartServer(t).CreateMember()

	response := member.Post("/reviews", testutil.JSON{"placeId": uuid.New(), "rating": 5, "text": strings.Repeat("a", 500_000)})

	assert.Contains(t, getFieldErrors(response), "text")
}

func TestDeeplyNestedValueIsRefusedWithBoundedMemory(t *testing.T) {
	const depth, maxAllocatedBytes = 9000, uint64(32 << 20)
	member := testutil.StartServer(t).CreateMember()
	body := []byte(`{"text":` + strings.Repeat("[", depth) + strings.Repeat("]", depth) + "}")
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	response := member.SendBytes(http.MethodPost, "/reviews", "application/json", body)

	runtime.ReadMemStats(&after)
	assert.Contains(t, getFieldErrors(response), "text")
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, maxAllocatedBytes)
}
