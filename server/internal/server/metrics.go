package server

import (
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const metricsNamespace = "tammeni"

type metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

func newMetrics(services *Services) *metrics {
	requestDuration := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Namespace: metricsNamespace,
		Name:      "http_request_duration_seconds",
		Help:      "Duration of HTTP requests, by OpenAPI operation and status.",
		Buckets:   []float64{0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10},
	}, []string{"operation", "status"})
	socketCount := prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Namespace: metricsNamespace,
		Name:      "sockets",
		Help:      "Authenticated sockets on this node.",
	}, func() float64 { return float64(len(services.Hub.ListLocalClients())) })

	registry := prometheus.NewRegistry()
	registry.MustRegister(
		requestDuration,
		socketCount,
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(services.DB.Pool(), metricsNamespace),
	)
	return &metrics{registry: registry, requestDuration: requestDuration}
}

func (m *metrics) observeRequest(operationID string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewMetricsHandler returns the handler of GET /metrics and of Go's profiles, for a private listener.
func (s *Server) NewMetricsHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(s.metrics.registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
