package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/servertest"
)

func TestExportHoldsAllOfThePatientsData(t *testing.T) {
	t.Parallel()
	h := servertest.New(t).NewHistory()

	export := servertest.Decode[api.AccountExport](h.Patient.Get("/me/export"))

	assert.Equal(t, h.Patient.UserID, export.User.ID)
	assert.Equal(t, servertest.NameSentinel, export.PatientProfile.FullName)
	assert.Len(t, export.Appointments, 4)
	assert.Len(t, export.Payments, 8)
	assert.Equal(t, h.Refund.Destination, export.RefundDestination)
	assert.Equal(t, []api.Outcome{h.Outcome}, export.Outcomes)
	assert.Len(t, export.CareTeam, 1)
	assert.Contains(t, export.Messages, h.Message)
	assert.NotEmpty(t, export.Notifications)
}

func TestExportWorksBeforeAProfileIsSaved(t *testing.T) {
	t.Parallel()
	servertest.New(t).NewUser(auth.RolePatient).Get("/me/export").RequireStatus(http.StatusOK)
}
