package server_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/server"
)

func TestShutdownWaitsForARunningRequest(t *testing.T) {
	t.Parallel()
	ctx, shutDown := context.WithCancel(t.Context())
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	notifyingListener := &closeNotifyingListener{Listener: listener, closed: make(chan struct{})}
	serveErr := make(chan error, 1)
	go func() {
		serveErr <- server.Serve(ctx, notifyingListener, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
			shutDown()
			<-notifyingListener.closed
			writer.WriteHeader(http.StatusNoContent)
		}))
	}()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErr)
}

type closeNotifyingListener struct {
	net.Listener
	closed chan struct{}
}

func (l *closeNotifyingListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}
