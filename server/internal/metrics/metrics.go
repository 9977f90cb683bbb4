// Package metrics collects one server's Prometheus metrics.
package metrics

import (
	"context"
	"database/sql"
	"math"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const jobCountTimeout = 2 * time.Second

// Registry holds the metrics of one server, so that several can share a process.
type Registry struct {
	registry *prometheus.Registry
}

// NewRegistry returns a registry with the Go runtime and process metrics.
func NewRegistry() *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return &Registry{registry: registry}
}

// RegisterPool adds the statistics of a connection pool, with poolName as their db_name label.
func (r *Registry) RegisterPool(poolName string, pool *sql.DB) {
	r.registry.MustRegister(collectors.NewDBStatsCollector(pool, poolName))
}

// RegisterJobCount adds a gauge that calls countJobs on each scrape.
func (r *Registry) RegisterJobCount(countJobs func(context.Context) (int64, error)) {
	promauto.With(r.registry).NewGaugeFunc(prometheus.GaugeOpts{
		Name: "dorobar_pending_jobs",
		Help: "Jobs that are delayed, running or awaiting a retry. NaN while PostgreSQL is unreachable.",
	}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), jobCountTimeout)
		defer cancel()
		jobCount, err := countJobs(ctx)
		if err != nil {
			return math.NaN()
		}
		return float64(jobCount)
	})
}

// InstrumentHandler counts and times the requests of router, which must set Request.Pattern. Call it once.
func (r *Registry) InstrumentHandler(router http.Handler) http.Handler {
	labels := []string{"method", "route", "code"}
	requestCount := promauto.With(r.registry).NewCounterVec(prometheus.CounterOpts{
		Name: "dorobar_http_requests_total",
		Help: "Completed HTTP requests. The route is empty for an unknown path.",
	}, labels)
	requestDuration := promauto.With(r.registry).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "dorobar_http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2, 15),
	}, labels)
	routeLabel := promhttp.WithLabelFromRequest("route", func(request *http.Request) string { return request.Pattern })
	return promhttp.InstrumentHandlerCounter(requestCount,
		promhttp.InstrumentHandlerDuration(requestDuration, router, routeLabel), routeLabel)
}

// NewHandler returns the handler of GET /metrics.
func (r *Registry) NewHandler() http.Handler {
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return router
}
