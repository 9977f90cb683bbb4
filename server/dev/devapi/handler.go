// Package devapi serves the routes under /dev for the preview panel and the end-to-end tests.
package devapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"gorm.io/gorm"

	"dorobar.app/server/dev/demo"
	"dorobar.app/server/internal/app"
	"dorobar.app/server/internal/apperror"
)

type routes struct {
	server *app.App
}

// NewHandler returns server.Handler with the dev routes in front of it.
// They send no CORS headers and refuse writes from other origins.
func NewHandler(server *app.App, codes *CodeLog, logins []demo.Login) http.Handler {
	handlers := routes{server: server}
	devMux := http.NewServeMux()
	devMux.HandleFunc("GET /dev/logins", func(writer http.ResponseWriter, _ *http.Request) { writeJSON(writer, logins) })
	devMux.HandleFunc("GET /dev/codes/latest", codes.serveLatestCode)
	devMux.Handle("POST /dev/sessions", handleJSON(handlers.createSession))
	devMux.Handle("POST /dev/neighborhoods", handleJSON(handlers.createNeighborhood))
	devMux.Handle("POST /dev/places", handleJSON(handlers.createPlace))

	mux := http.NewServeMux()
	mux.Handle("/dev/", http.NewCrossOriginProtection().Handler(devMux))
	mux.Handle("/", server.Handler)
	return mux
}

func handleJSON[Input, Output any](operation func(context.Context, Input) (Output, error)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		var input Input
		decoder := json.NewDecoder(request.Body)
		decoder.DisallowUnknownFields()
		if err := decoder.Decode(&input); err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		output, err := operation(request.Context(), input)
		if err != nil {
			http.Error(writer, err.Error(), getErrorStatus(err))
			return
		}
		writeJSON(writer, output)
	}
}

// getErrorStatus treats a violated check constraint as bad input: the schema validates these routes.
func getErrorStatus(err error) int {
	_, isAppError := errors.AsType[*apperror.Error](err)
	if isAppError || errors.Is(err, gorm.ErrCheckConstraintViolated) {
		return http.StatusBadRequest
	}
	return http.StatusInternalServerError
}

func writeJSON(writer http.ResponseWriter, body any) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(body) // Fails only when the client has disconnected.
}
