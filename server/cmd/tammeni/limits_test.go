//go:build integration

package main_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"io"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/serverprocess"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/servertest"
	"tammeni.app/server/internal/upload"
)

const (
	mebibyte = 1 << 20

	concurrentRequestCount = 16
	// oversizedLength is maxMemoryGrowth, so a server that buffers the bodies exceeds it many times.
	oversizedLength = 32 * mebibyte
	maxMemoryGrowth = 32 * mebibyte
)

// measuredServer is a new process and one user of it.
type measuredServer struct {
	user          *servertest.Client
	process       *serverprocess.Process
	initialMemory int
}

func startMeasuredServer(t *testing.T, extraEnvironment map[string]string) measuredServer {
	t.Helper()
	fixtures := servertest.New(t)
	fixtures.Clock.Set(time.Now())
	production := newDeployment(t, fixtures.Config.Database.URL)
	maps.Copy(production.Environment, extraEnvironment)
	process := production.startServer(t)
	return measuredServer{
		user: fixtures.NewUser(auth.RoleNone).WithURL(process.URL), process: process, initialMemory: readPeakMemory(t, process),
	}
}

func (s measuredServer) assertMemoryGrowthIsAtMost(t *testing.T, maxGrowth int) {
	t.Helper()
	growth := readPeakMemory(t, s.process) - s.initialMemory
	t.Logf("peak memory grew by %.1f MiB from %.1f MiB", float64(growth)/mebibyte, float64(s.initialMemory)/mebibyte)
	assert.LessOrEqual(t, growth, maxGrowth)
}

// readPeakMemory returns the bytes that the Go runtime has mapped for its heap and stacks.
// The runtime never unmaps them, so the figure is a high-water mark on every platform.
func readPeakMemory(t *testing.T, process *serverprocess.Process) int {
	t.Helper()
	response, err := http.Get(process.MetricsURL + "/metrics")
	require.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	require.NoError(t, err)

	_, afterName, isFound := strings.Cut(string(metrics), "\ngo_memstats_sys_bytes ")
	require.True(t, isFound, "the metrics lack go_memstats_sys_bytes")
	value, _, _ := strings.Cut(afterName, "\n")
	byteCount, err := strconv.ParseFloat(value, 64)
	require.NoError(t, err)
	return int(byteCount)
}

func sendConcurrently(send func() *servertest.Response) []*servertest.Response {
	return servertest.SendConcurrently(slices.Repeat([]func() *servertest.Response{send}, concurrentRequestCount)...)
}

func requireErrors(responses []*servertest.Response, expectedStatus int, expectedCode api.ErrorCode) {
	for _, response := range responses {
		response.RequireError(expectedStatus, expectedCode)
	}
}

// assertFrameClosesSockets sends frame on several sockets at once.
func (s measuredServer) assertFrameClosesSockets(t *testing.T, frame string) {
	t.Helper()
	sockets := make([]*servertest.Socket, concurrentRequestCount)
	for index := range sockets {
		sockets[index] = s.user.ConnectSocket()
	}
	var senders sync.WaitGroup
	for _, socket := range sockets {
		// The write fails if the server closes before it has read the whole frame.
		senders.Go(func() { _ = socket.SendFrame(frame) })
	}
	senders.Wait()
	for _, socket := range sockets {
		assert.False(t, socket.WaitForDisconnect(), "the client must reconnect")
	}
}

func buildNestedJSON(depth int) string {
	return `{"padding":` + strings.Repeat("[", depth) + strings.Repeat("]", depth) + "}"
}

// encodePNGHeader returns the start of an RGBA PNG, up to where a decoder allocates its pixels.
func encodePNGHeader(width, height uint32) []byte {
	header := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32([]byte("IHDR"), width), height)
	header = append(header, "\x08\x06\x00\x00\x00"...)
	header = binary.BigEndian.AppendUint32(header, crc32.ChecksumIEEE(header))
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), header, []byte("\x00\x00\x00\x02IDAT\x78\x9c"))
}

func TestIntegrationOversizedJSONIsRefusedInBoundedMemory(t *testing.T) {
	s := startMeasuredServer(t, nil)
	body := `{"padding":"` + strings.Repeat("x", oversizedLength) + `"}`

	responses := sendConcurrently(func() *servertest.Response { return s.user.Patch("/me", strings.NewReader(body)) })

	requireErrors(responses, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	s.assertMemoryGrowthIsAtMost(t, maxMemoryGrowth)
}

func TestIntegrationDeeplyNestedJSONIsRefusedInBoundedMemory(t *testing.T) {
	// The body stays just under the size limit.
	const depth = 65_000
	s := startMeasuredServer(t, nil)
	body := buildNestedJSON(depth)

	responses := sendConcurrently(func() *servertest.Response { return s.user.Patch("/me", strings.NewReader(body)) })

	requireErrors(responses, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	s.assertMemoryGrowthIsAtMost(t, maxMemoryGrowth)
}

func TestIntegrationOversizedUploadIsRefusedInBoundedMemory(t *testing.T) {
	s := startMeasuredServer(t, nil)
	body := make([]byte, oversizedLength)

	responses := sendConcurrently(func() *servertest.Response {
		return s.user.PostUpload(api.UploadPurposePaymentProof, bytes.NewReader(body))
	})

	requireErrors(responses, http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)
	s.assertMemoryGrowthIsAtMost(t, maxMemoryGrowth)
}

func TestIntegrationOversizedUploadWithoutContentLengthIsRefusedInBoundedMemory(t *testing.T) {
	// The server has to read MaxImageSize bytes first, and io.ReadAll allocates up to three times what it reads.
	const maxGrowthPerUpload = 3 * upload.MaxImageSize
	s := startMeasuredServer(t, nil)
	body := make([]byte, oversizedLength)

	responses := sendConcurrently(func() *servertest.Response {
		// MultiReader hides the length, so the client sends chunks.
		return s.user.PostUpload(api.UploadPurposePaymentProof, io.MultiReader(bytes.NewReader(body)))
	})

	requireErrors(responses, http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)
	s.assertMemoryGrowthIsAtMost(t, concurrentRequestCount*maxGrowthPerUpload)
}

func TestIntegrationPNGThatDeclaresHugeDimensionsIsRefusedInBoundedMemory(t *testing.T) {
	s := startMeasuredServer(t, nil)
	body := encodePNGHeader(10_000, 10_000)

	responses := sendConcurrently(func() *servertest.Response {
		return s.user.PostUpload(api.UploadPurposePaymentProof, bytes.NewReader(body))
	})

	requireErrors(responses, http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)
	s.assertMemoryGrowthIsAtMost(t, maxMemoryGrowth)
}

func TestIntegrationOversizedFrameClosesTheSocketInBoundedMemory(t *testing.T) {
	s := startMeasuredServer(t, nil)

	s.assertFrameClosesSockets(t, fmt.Sprintf(`42["message:send",%q]`, strings.Repeat("x", oversizedLength)))

	s.assertMemoryGrowthIsAtMost(t, maxMemoryGrowth)
}

func TestIntegrationDeeplyNestedFrameClosesTheSocketInBoundedMemory(t *testing.T) {
	// The frame stays just under the size limit.
	const depth = 32_000
	s := startMeasuredServer(t, nil)

	s.assertFrameClosesSockets(t, `42["message:send",`+buildNestedJSON(depth)+"]")

	s.assertMemoryGrowthIsAtMost(t, maxMemoryGrowth)
}

func TestIntegrationRequestsPastTheRateLimitAreRefusedInBoundedMemory(t *testing.T) {
	const batchCount = 200
	s := startMeasuredServer(t, map[string]string{"RATE_LIMIT_REQUESTS_PER_MINUTE": "1"})
	var responses []*servertest.Response

	for range batchCount {
		responses = append(responses, sendConcurrently(func() *servertest.Response { return s.user.Get("/me") })...)
	}

	// A slow run reaches another minute, which admits one more request.
	refusals := slices.DeleteFunc(responses, func(response *servertest.Response) bool { return response.Status == http.StatusOK })
	require.Greater(t, len(refusals), (batchCount-1)*concurrentRequestCount)
	requireErrors(refusals, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	s.assertMemoryGrowthIsAtMost(t, maxMemoryGrowth)
}
