package main_test

import (
	"bufio"
	"bytes"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/sample"
)

// binaryPath is the production binary, which TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "tammeni-binary-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "tammeni")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Errorf("build the binary: %w\n%s", err, output))
	}
	m.Run()
}

// deployment is the whole environment of the binary.
type deployment map[string]string

// newDeployment returns a complete configuration. Its HTTPS proxy refuses
// every request, so the binary reaches nothing outside the test.
func newDeployment(t *testing.T, databaseURL string) deployment {
	t.Helper()
	proxy := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusBadGateway)
	}))
	t.Cleanup(proxy.Close)
	appleKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(appleKey)
	require.NoError(t, err)

	environment := sample.NewEnvironment()
	environment["DATABASE_URL"] = databaseURL
	environment["BLOB_URL"] = sample.BuildBlobURL(t.TempDir())
	environment["APPLE_PRIVATE_KEY"] = string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}))
	environment["HTTP_ADDRESS"] = "127.0.0.1:0"
	environment["METRICS_ADDRESS"] = "127.0.0.1:0"
	environment["HTTPS_PROXY"] = proxy.URL
	return environment
}

func (d deployment) newCommand(t *testing.T, args ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), binaryPath, args...)
	command.Env = []string{}
	for name, value := range d {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func (d deployment) requireSuccess(t *testing.T, args ...string) {
	t.Helper()
	output, err := d.newCommand(t, args...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// requireFailure returns the command's output.
func (d deployment) requireFailure(t *testing.T, args ...string) string {
	t.Helper()
	output, err := d.newCommand(t, args...).CombinedOutput()
	require.Error(t, err, "%s", output)
	return string(output)
}

// process is a running `tammeni serve`, which is killed when the test ends.
type process struct {
	command    *exec.Cmd
	url        string
	metricsURL string
}

func (d deployment) startServer(t *testing.T) process {
	t.Helper()
	command := d.newCommand(t, "serve")
	var errorOutput bytes.Buffer
	command.Stderr = &errorOutput
	logs, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	for scanner := bufio.NewScanner(logs); scanner.Scan(); {
		var line struct {
			Message        string `json:"msg"`
			Address        string `json:"address"`
			MetricsAddress string `json:"metrics_address"`
		}
		require.NoError(t, json.Unmarshal(scanner.Bytes(), &line))
		if line.Message == "listening" {
			go func() { _, _ = io.Copy(io.Discard, logs) }()
			return process{command: command, url: "http://" + line.Address, metricsURL: "http://" + line.MetricsAddress}
		}
	}
	err = command.Wait()
	require.FailNow(t, "the server exited", "%v: %s", err, errorOutput.String())
	return process{}
}
