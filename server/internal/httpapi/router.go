package httpapi

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/webpage"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of the API, the WebSocket and pages.
func NewHandler(server *Server, pages *webpage.Handler) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(server.Settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	recoverPanic := gin.CustomRecoveryWithWriter(nil, server.handlePanic)
	router.Use(setRoutePattern, server.logRequest, recoverPanic, setCommonHeaders)
	if origins := server.Settings.AllowedOrigins; len(origins) > 0 {
		router.Use(allowOrigins(origins))
	}
	router.NoRoute(func(c *gin.Context) {
		if strings.HasPrefix(c.GetHeader("Accept"), gin.MIMEHTML) {
			pages.RenderNotFound(c)
		} else {
			server.writeError(c, apperror.ErrNotFound)
		}
	})
	router.GET("/ws", server.connectSocket)

	requests := router.Group("", server.rejectInvalidURLText)
	pages.RegisterRoutes(requests)
	server.registerOperations(requests.Group("", server.checkRequest(operations)))
	return compressResponses(router)
}

func (s *Server) registerOperations(router gin.IRouter) {
	writeMalformed := func(c *gin.Context, _ error) { s.writeError(c, errMalformedRequest) }
	handler := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeMalformed,
		HandlerErrorFunc:         s.writeError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	api.RegisterHandlersWithOptions(router, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeMalformed(c, err) },
	})
}

// copyContext gives handlers a context that is canceled with the request (ContextWithFallback)
// and that Gin does not reuse while database/sql still reads it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// setRoutePattern exposes the matched route to outer handlers, as http.ServeMux does.
func setRoutePattern(c *gin.Context) {
	c.Request.Pattern = c.FullPath()
}

func setCommonHeaders(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store") // Media and pages set their own.
}

func compressResponses(handler http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
		gzhttp.ExceptContentTypes([]string{"image/jpeg", "image/png", "font/woff2"}),
	)
	if err != nil {
		return nil, err
	}
	return wrapHandler(handler), nil
}

func allowOrigins(origins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{"GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Idempotency-Key"},
		ExposeHeaders: []string{"Retry-After"},
		MaxAge:        time.Hour,
	})
}
