package httpapi

import (
	"dorobar.app/server/internal/paging"
)

const defaultPageLimit = 20

func toPageRequest(cursor *string, limit *int) paging.Request {
	return paging.Request{Cursor: getOrDefault(cursor, ""), Limit: getOrDefault(limit, defaultPageLimit)}
}

func getOrDefault[Value any](optional *Value, defaultValue Value) Value {
	if optional == nil {
		return defaultValue
	}
	return *optional
}

// mapItems converts each item. The result is never nil, so an empty list is encoded as [].
func mapItems[Source, Target any](items []Source, convert func(Source) Target) []Target {
	result := make([]Target, len(items))
	for index, item := range items {
		result[index] = convert(item)
	}
	return result
}
