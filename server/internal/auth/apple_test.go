package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/dev/identityfake"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func signInWithApple(s *servertest.Server, subject, clientID string) *servertest.Client {
	return s.NewClient(servertest.Decode[api.Session](s.Anonymous().Post("/auth/apple", s.Identity.IssueAppleCredential(subject, clientID))))
}

func requireAppleRefusal(s *servertest.Server, request api.AppleSignInRequest) {
	s.Anonymous().Post("/auth/apple", request).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidIdentityToken)
}

func TestBothAppleClientsSignInTheSameUser(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	onIOS := signInWithApple(s, "subject", identityfake.AppleBundleID)
	onAndroid := signInWithApple(s, "subject", identityfake.AppleServicesID)

	assert.Equal(t, onIOS.UserID, onAndroid.UserID)
}

func TestOneSubjectAtTwoProvidersIsTwoUsers(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	assert.NotEqual(t, s.SignIn("subject").UserID, signInWithApple(s, "subject", identityfake.AppleBundleID).UserID)
}

func TestAppleSignInRefusesWrongNonce(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	request := s.Identity.IssueAppleCredential("subject", identityfake.AppleBundleID)
	request.Nonce = "other"

	requireAppleRefusal(s, request)
}

func TestAppleSignInRefusesReplay(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	request := s.Identity.IssueAppleCredential("subject", identityfake.AppleBundleID)
	s.Anonymous().Post("/auth/apple", request).RequireStatus(http.StatusOK)

	requireAppleRefusal(s, request)
}

func TestAppleSignInRefusesCodeOfAnotherUser(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	request := s.Identity.IssueAppleCredential("subject", identityfake.AppleBundleID)
	request.AuthorizationCode = s.Identity.IssueAppleCredential("other", identityfake.AppleBundleID).AuthorizationCode

	requireAppleRefusal(s, request)
}

func TestAppleSignInAnswers503WhileTheCodeExchangeIsDown(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	signInWithApple(s, "caches-the-keys", identityfake.AppleBundleID)
	s.Identity.SetUnavailable(true)

	s.Anonymous().Post("/auth/apple", s.Identity.IssueAppleCredential("subject", identityfake.AppleBundleID)).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeIdentityProviderUnavailable)
}

func TestDeletionRevokesTheAppleGrant(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	deleteUser(s, signInWithApple(s, "subject", identityfake.AppleServicesID))
	s.WaitForJobs()

	assert.Equal(t, []string{"subject"}, s.Identity.ListRevokedAppleSubjects())
	assert.Zero(t, s.CountRows("(SELECT FROM users WHERE apple_refresh_token IS NOT NULL) AS grants"))
}

func TestAppleRevocationIsRetriedAfterAnOutage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	user := signInWithApple(s, "subject", identityfake.AppleBundleID)
	s.Identity.SetUnavailable(true)
	deleteUser(s, user)
	s.WaitUntil("the first attempt fails", func() bool { return strings.Contains(s.GetLogs(), "job failed") })

	s.Identity.SetUnavailable(false)
	s.WaitForJobs()

	assert.Equal(t, []string{"subject"}, s.Identity.ListRevokedAppleSubjects())
}
