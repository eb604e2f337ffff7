package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tammeni.app/server/dev/identityfake"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func postGoogleToken(client *servertest.Client, idToken string) *servertest.Response {
	return client.Post("/auth/google", api.GoogleSignInRequest{IDToken: idToken})
}

func TestFirstSignInCreatesUserWithoutRole(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	user := servertest.Decode[api.Session](postGoogleToken(s.Anonymous(), s.Identity.IssueGoogleToken("subject"))).User

	assert.Nil(t, user.Role)
	assert.False(t, user.IsStaff)
	assert.False(t, user.HasProfile)
}

func TestSecondSignInFindsTheSameUser(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	assert.Equal(t, s.SignIn("subject").UserID, s.SignIn("subject").UserID)
}

func TestConcurrentFirstSignInsCreateOneUser(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	idToken := s.Identity.IssueGoogleToken("subject")

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { assert.Equal(t, http.StatusOK, postGoogleToken(s.Anonymous(), idToken).Status) })
	}
	group.Wait()

	assert.Equal(t, 1, s.CountRows("users"))
}

func TestSignInStoresTheLocale(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	request := api.GoogleSignInRequest{IDToken: s.Identity.IssueGoogleToken("subject"), Locale: new(api.LocaleEn)}
	s.Anonymous().Post("/auth/google", request).RequireStatus(http.StatusOK)

	user := servertest.Decode[api.User](s.SignIn("subject").Get("/me"))

	assert.Equal(t, api.LocaleEn, user.Locale)
}

func TestGoogleSignInAcceptsEveryConfiguredAudience(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	claims := s.Identity.NewGoogleClaims("subject")
	claims.Audience = identityfake.GoogleIOSClientID

	postGoogleToken(s.Anonymous(), identityfake.SignToken(claims)).RequireStatus(http.StatusOK)
}

func TestGoogleSignInRefusesInvalidToken(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	signChanged := func(change func(claims *identityfake.Claims)) string {
		claims := s.Identity.NewGoogleClaims("subject")
		change(&claims)
		return identityfake.SignToken(claims)
	}
	parts := strings.Split(s.Identity.IssueGoogleToken("subject"), ".")
	otherParts := strings.Split(s.Identity.IssueGoogleToken("other"), ".")

	for name, idToken := range map[string]string{
		"not a JWT":       "text",
		"wrong signature": parts[0] + "." + otherParts[1] + "." + parts[2],
		"algorithm none":  "eyJhbGciOiJub25lIn0." + parts[1] + ".",
		"other issuer":    signChanged(func(claims *identityfake.Claims) { claims.Issuer = "https://issuer.example" }),
		"other audience":  signChanged(func(claims *identityfake.Claims) { claims.Audience = "other-client" }),
		"no subject":      signChanged(func(claims *identityfake.Claims) { claims.Subject = "" }),
		"expired":         signChanged(func(claims *identityfake.Claims) { claims.Expiry = s.Clock.Now().Add(-time.Second).Unix() }),
		"Apple's token":   s.Identity.IssueAppleCredential("subject", identityfake.AppleBundleID).IDToken,
	} {
		t.Run(name, func(t *testing.T) {
			postGoogleToken(s.Anonymous().WithT(t), idToken).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidIdentityToken)
		})
	}
}

func TestSignInAnswers503WhileTheKeysAreUnreachable(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.Identity.SetUnavailable(true)

	postGoogleToken(s.Anonymous(), s.Identity.IssueGoogleToken("subject")).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeIdentityProviderUnavailable)
}

func TestSignInRecoversAfterAKeyOutage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	idToken := s.Identity.IssueGoogleToken("subject")
	s.Identity.SetUnavailable(true)
	postGoogleToken(s.Anonymous(), idToken).RequireStatus(http.StatusServiceUnavailable)

	s.Identity.SetUnavailable(false)

	s.WaitUntil("sign-in succeeds", func() bool { return postGoogleToken(s.Anonymous(), idToken).Status == http.StatusOK })
}
