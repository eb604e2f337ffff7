// Package serverprocess builds the production binary and runs it with sample
// configuration, for the process tests and the benchmarks.
package serverprocess

import (
	"bytes"
	"context"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"tammeni.app/server/dev/sample"
)

const logPollInterval = 20 * time.Millisecond

// Build compiles the production binary into directory and returns its path.
// The working directory must be inside the server's module.
func Build(ctx context.Context, directory string) (string, error) {
	binaryPath := filepath.Join(directory, "tammeni")
	command := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "tammeni.app/server/cmd/tammeni") //nolint:gosec // The caller owns directory.
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build the binary: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// Deployment is a binary and its whole environment.
type Deployment struct {
	BinaryPath  string
	Environment map[string]string
	// directory holds the images and the log files.
	directory string
}

// NewDeployment returns a complete configuration that listens on free loopback ports.
func NewDeployment(binaryPath, databaseURL, directory string) (Deployment, error) {
	appleKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return Deployment{}, fmt.Errorf("generate APPLE_PRIVATE_KEY: %w", err)
	}
	encodedKey, err := x509.MarshalPKCS8PrivateKey(appleKey)
	if err != nil {
		return Deployment{}, fmt.Errorf("encode APPLE_PRIVATE_KEY: %w", err)
	}
	environment := sample.NewEnvironment()
	environment["DATABASE_URL"] = databaseURL
	environment["BLOB_URL"] = sample.BuildBlobURL(filepath.Join(directory, "images"))
	environment["APPLE_PRIVATE_KEY"] = string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}))
	environment["HTTP_ADDRESS"] = "127.0.0.1:0"
	environment["METRICS_ADDRESS"] = "127.0.0.1:0"
	return Deployment{BinaryPath: binaryPath, Environment: environment, directory: directory}, nil
}

// RaiseRateLimits sets every rate limit above what a load generator reaches.
func (d Deployment) RaiseRateLimits() {
	for _, subject := range []string{"REQUESTS", "UPLOADS", "EVENTS", "ANONYMOUS_REQUESTS"} {
		d.Environment["RATE_LIMIT_"+subject+"_PER_MINUTE"] = "100000000"
	}
}

// NewCommand returns a command of the binary, which is killed when ctx ends.
func (d Deployment) NewCommand(ctx context.Context, args ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, d.BinaryPath, args...) //nolint:gosec // BinaryPath comes from Build.
	command.Env = []string{}
	for name, value := range d.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// Process is a running `tammeni serve`.
type Process struct {
	*os.Process
	URL        string
	MetricsURL string
	// LogPath is the file that receives the standard output and the standard error.
	LogPath string

	hasExited chan struct{}
	exitErr   error
}

// StartServer runs `tammeni serve` and returns once it listens. The process is killed when ctx ends.
func (d Deployment) StartServer(ctx context.Context) (*Process, error) {
	logFile, err := os.CreateTemp(d.directory, "server-*.log")
	if err != nil {
		return nil, fmt.Errorf("create log file: %w", err)
	}
	defer logFile.Close()
	command := d.NewCommand(ctx, "serve")
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", d.BinaryPath, err)
	}

	process := &Process{Process: command.Process, LogPath: logFile.Name(), hasExited: make(chan struct{})}
	go func() {
		process.exitErr = command.Wait()
		close(process.hasExited)
	}()
	for !process.readAddresses() {
		select {
		case <-process.hasExited:
			return nil, fmt.Errorf("the server exited with %s: %s", command.ProcessState, process.ReadLogs())
		case <-time.After(logPollInterval):
		}
	}
	return process, nil
}

// readAddresses reports whether the server has logged its addresses.
func (p *Process) readAddresses() bool {
	for encodedLine := range bytes.Lines(p.ReadLogs()) {
		var line struct {
			Message        string `json:"msg"`
			Address        string `json:"address"`
			MetricsAddress string `json:"metrics_address"`
		}
		if json.Unmarshal(encodedLine, &line) == nil && line.Message == "listening" {
			p.URL, p.MetricsURL = "http://"+line.Address, "http://"+line.MetricsAddress
			return true
		}
	}
	return false
}

// ReadLogs returns what the server has logged, or nothing if the log file is gone.
func (p *Process) ReadLogs() []byte {
	logs, _ := os.ReadFile(p.LogPath)
	return logs
}

// Wait waits for the process to exit, and returns an error unless its status is 0.
func (p *Process) Wait() error {
	<-p.hasExited
	return p.exitErr
}

// Kill sends SIGKILL and waits for the process to exit. It is idempotent.
func (p *Process) Kill() {
	_ = p.Process.Kill()
	<-p.hasExited
}
