package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"dorobar.app/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Serve runs the HTTP servers, the socket fan-out, the job worker and the periodic tasks until ctx is canceled.
// Requests in progress then have shutdownTimeout to finish.
func (a *App) Serve(ctx context.Context) error {
	redis.SetLogger(redisLogger{a.logger})
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, "HTTP_ADDR", a.settings.HTTPAddr, a.Handler) })
	if address := a.settings.MetricsAddr; address != "" {
		group.Go(func() error { return a.serveHTTP(ctx, "METRICS_ADDR", address, a.metrics.NewHandler()) })
	}
	group.Go(func() error { return a.Hub.Run(ctx) })
	group.Go(func() error { return a.Worker.Run(ctx) })
	for _, task := range a.listPeriodicTasks() {
		group.Go(func() error {
			a.repeatTask(ctx, task)
			return nil
		})
	}
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, variable, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%s: %w", variable, err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.UploadTimeout,
		WriteTimeout:      httpapi.UploadTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	a.logger.Info("listening", "setting", variable, "address", listener.Addr().String())

	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}

// redisLogger replaces go-redis's process-wide logger, which writes unstructured lines to stderr.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, "redis client", "detail", fmt.Sprintf(format, arguments...))
}
