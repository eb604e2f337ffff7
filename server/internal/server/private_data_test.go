package server_test

import (
	"bytes"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/servertest"
)

func TestPrivateValuesAreInNoDumpBlobLogOrNotification(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	h := s.NewHistory()
	// Refusals and queries must not quote their input either.
	tooLong := servertest.NewOutcomeRequest()
	tooLong.Diagnosis = strings.Repeat(servertest.HealthSentinel, 200)
	h.Doctor.SaveOutcomeDraft(h.Running.ID, tooLong).RequireStatus(http.StatusBadRequest)
	h.Patient.Get("/doctors?query=" + url.QueryEscape(servertest.HealthSentinel)).RequireStatus(http.StatusOK)
	s.WaitForJobs()

	notifications, err := json.Marshal([]any{
		s.Push.GetSends(h.Patient.UserID), s.Push.GetSends(h.Doctor.UserID), h.Patient.ListNotifications(), h.Doctor.ListNotifications(),
	})
	require.NoError(t, err)
	outputs := s.DumpTables()
	outputs["the blob directory"] = strings.Join(s.ReadBlobs(), "")
	outputs["the logs"] = s.GetLogs()
	outputs["the notifications sent"] = string(notifications)

	profile := servertest.NewProfileRequest()
	image := h.Patient.Get("/messages/" + h.Message.ID.String() + "/attachment").RequireStatus(http.StatusOK).Body
	for name, value := range map[string]string{
		"health text": servertest.HealthSentinel,
		"name":        servertest.NameSentinel,
		"transfer":    servertest.TransferSentinel,
		"phone":       profile.Phone,
		"birth date":  profile.BirthDate.String(),
		"JPEG header": string(image[:32]),
	} {
		for location, output := range outputs {
			isExposed := strings.Contains(output, value) || strings.Contains(output, hex.EncodeToString([]byte(value)))
			assert.False(t, isExposed, "the %s is readable in %s", name, location)
		}
	}
}

// readPrivateData returns the responses that, together, decrypt every row and image of h.
func readPrivateData(node *servertest.Server, h *servertest.History) map[string][]byte {
	patient, doctor := h.Patient.WithNode(node), h.Doctor.WithNode(node)
	export := servertest.Decode[api.AccountExport](patient.Get("/me/export"))
	readers := map[string]*servertest.Client{
		"/me/export":                       patient,
		"/outcomes/" + h.Draft.ID.String(): doctor,
		"/doctors/" + h.Doctor.UserID.String() + "/license": doctor,
		"/doctors/" + h.Doctor.UserID.String() + "/photo":   doctor,
	}
	for _, payment := range export.Payments {
		readers["/payments/"+payment.ID.String()+"/proof"] = patient
	}
	for _, message := range export.Messages {
		readers["/messages/"+message.ID.String()+"/attachment"] = patient
	}
	bodies := map[string][]byte{}
	for path, reader := range readers {
		bodies[path] = reader.Get(path).RequireStatus(http.StatusOK).Body
	}
	return bodies
}

func TestEveryRowAndImageOpensAfterKeyRotation(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	h := s.NewHistory()
	expected := readPrivateData(s, h)
	newMasterKey := config.MasterKey(bytes.Repeat([]byte{7}, len(s.Config.Encryption.MasterKey)))
	s.Stop()

	s.Config.Encryption = config.Encryption{MasterKey: newMasterKey, PreviousMasterKey: s.Config.Encryption.MasterKey}
	rotatingNode := s.StartNode()
	_, err := rotatingNode.Keyring.Rotate(t.Context())
	require.NoError(t, err)
	rotatingNode.Stop()
	s.Config.Encryption = config.Encryption{MasterKey: newMasterKey}

	assert.Equal(t, expected, readPrivateData(s.StartNode(), h))
}
