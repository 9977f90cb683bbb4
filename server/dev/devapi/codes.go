package devapi

import (
	"net/http"
	"strings"
	"sync"
)

// Code is a sign-in code that the server emailed.
type Code struct {
	Email string `json:"email"`
	Code  string `json:"code"`
}

// CodeLog keeps the latest sign-in code of each address. Its zero value is empty.
type CodeLog struct {
	// codesByEmail holds the latest code of any address under the empty key.
	codesByEmail sync.Map
}

// RecordCode makes code the latest one.
func (l *CodeLog) RecordCode(code Code) {
	l.codesByEmail.Store(strings.ToLower(code.Email), code)
	l.codesByEmail.Store("", code)
}

// serveLatestCode responds with null until a code is sent.
func (l *CodeLog) serveLatestCode(writer http.ResponseWriter, request *http.Request) {
	code, _ := l.codesByEmail.Load(strings.ToLower(request.URL.Query().Get("email")))
	writeJSON(writer, code)
}
