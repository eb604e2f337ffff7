package main_test

import (
	"bytes"
	"encoding/base64"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/dev/serverprocess"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/servertest"
)

// newOperator returns a deployment with no variable but the DATABASE_URL of s.
func newOperator(s *servertest.Server) deployment {
	return deployment{serverprocess.Deployment{BinaryPath: binaryPath, Environment: map[string]string{"DATABASE_URL": s.Config.Database.URL}}}
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	t.Parallel()

	assert.Contains(t, newDeployment(t, "").requireFailure(t, "grant-staff"), "Usage: tammeni")
}

func TestGrantStaffTakesEffectInARunningSession(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := s.NewUser(auth.RoleNone)

	newOperator(s).requireSuccess(t, "grant-staff", user.UserID.String())

	user.Get("/staff/summary").RequireStatus(http.StatusOK)
}

func TestRevokeStaffTakesEffectInARunningSession(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.NewStaff()

	newOperator(s).requireSuccess(t, "revoke-staff", staff.UserID.String())

	staff.Get("/staff/summary").RequireStatus(http.StatusForbidden)
}

func TestGrantStaffIsAudited(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	newOperator(s).requireSuccess(t, "grant-staff", s.NewUser(auth.RoleNone).UserID.String())

	assert.Equal(t, 1, s.CountRows("audit_entries"))
}

func TestGrantStaffRefusesAnUnknownUser(t *testing.T) {
	t.Parallel()
	operator := newOperator(servertest.New(t))

	assert.Contains(t, operator.requireFailure(t, "grant-staff", uuid.Max.String()), "user not found")
}

func TestRowsAndImagesOpenAfterRotateKeys(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	patient, doctor := s.NewPatient(), s.NewBookableDoctor()
	visit := patient.BookConfirmed(doctor, servertest.DefaultStart)
	s.HoldVisit(patient, doctor, visit)
	doctor.SignOutcome(visit.ID, servertest.NewOutcomeRequest())
	patient.ConnectSocket().SendMessage(servertest.NewMessageRequest(patient.OpenThread(doctor).ID, "Thank you"))
	proofPath := "/payments/" + visit.Payment.ID.String() + "/proof"
	expectedExport := servertest.Decode[api.AccountExport](patient.Get("/me/export"))
	expectedProof := patient.Get(proofPath).RequireStatus(http.StatusOK).Body
	newMasterKey := bytes.Repeat([]byte{7}, encryption.KeySize)
	operator := newOperator(s)
	operator.Environment["MASTER_KEY"] = base64.StdEncoding.EncodeToString(newMasterKey)
	operator.Environment["PREVIOUS_MASTER_KEY"] = base64.StdEncoding.EncodeToString(s.Config.Encryption.MasterKey)

	operator.requireSuccess(t, "rotate-keys")

	s.Config.Encryption = config.Encryption{MasterKey: newMasterKey}
	patient = patient.WithNode(s.StartNode())
	require.Equal(t, expectedExport, servertest.Decode[api.AccountExport](patient.Get("/me/export")))
	require.Equal(t, expectedProof, patient.Get(proofPath).Body)
}
