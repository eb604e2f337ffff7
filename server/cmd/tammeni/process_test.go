package main_test

import (
	"bytes"
	"context"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/serverprocess"
)

// binaryPath is the production binary, which TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "tammeni-binary-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	if binaryPath, err = serverprocess.Build(context.Background(), directory); err != nil {
		panic(err)
	}
	m.Run()
}

type deployment struct {
	serverprocess.Deployment
}

// newDeployment returns a complete configuration. Its HTTPS proxy refuses
// every request, so the binary reaches nothing outside the test.
func newDeployment(t *testing.T, databaseURL string) deployment {
	t.Helper()
	proxy := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusBadGateway)
	}))
	t.Cleanup(proxy.Close)
	created, err := serverprocess.NewDeployment(binaryPath, databaseURL, t.TempDir())
	require.NoError(t, err)
	created.Environment["HTTPS_PROXY"] = proxy.URL
	// Parallel tests share PostgreSQL's default of 100 connections.
	created.Environment["DATABASE_POOL_SIZE"] = "4"
	return deployment{created}
}

func (d deployment) requireSuccess(t *testing.T, args ...string) {
	t.Helper()
	output, err := d.NewCommand(t.Context(), args...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// requireFailure returns the command's output.
func (d deployment) requireFailure(t *testing.T, args ...string) string {
	t.Helper()
	output, err := d.NewCommand(t.Context(), args...).CombinedOutput()
	require.Error(t, err, "%s", output)
	return string(output)
}

// startServer runs `tammeni serve` until the test ends. A failed test prints its warnings and errors.
func (d deployment) startServer(t *testing.T) *serverprocess.Process {
	t.Helper()
	process, err := d.StartServer(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() {
		process.Kill()
		for line := range bytes.Lines(process.ReadLogs()) {
			if t.Failed() && !bytes.Contains(line, []byte(`"level":"INFO"`)) {
				_, _ = t.Output().Write(line)
			}
		}
	})
	return process
}
