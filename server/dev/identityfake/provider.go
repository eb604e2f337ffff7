// Package identityfake stands in for Google's and Apple's servers, so that the
// production verifiers and the production Apple client run without a network.
package identityfake

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"

	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/config"
)

// The audiences that the server accepts from this provider.
const (
	GoogleWebClientID = "sample-web-client"
	GoogleIOSClientID = "sample-ios-client"
	AppleBundleID     = "app.tammeni"
	AppleServicesID   = "app.tammeni.web"
)

// TokenLifetime is the time until an issued identity token expires.
const TokenLifetime = time.Hour

const (
	googlePath   = "/google"
	applePath    = "/apple"
	signingKeyID = "sample-signing-key"
	// signingKeyBits is small so that the key is generated in milliseconds. It protects nothing.
	signingKeyBits = 1024
)

var getSigningKey = sync.OnceValue(func() *rsa.PrivateKey {
	return must(rsa.GenerateKey(rand.Reader, signingKeyBits))
})

// Provider serves both companies' endpoints on a loopback port.
type Provider struct {
	server        *httptest.Server
	clock         clock.Clock
	appleKey      *ecdsa.PrivateKey
	isUnavailable atomic.Bool

	mutex                sync.Mutex
	grantsByCode         map[string]Claims
	grantsByRefreshToken map[string]Claims
	revokedAppleSubjects []string
}

// Claims is the content of an identity token.
type Claims struct {
	Issuer   string `json:"iss"`
	Subject  string `json:"sub"`
	Audience string `json:"aud"`
	Expiry   int64  `json:"exp"`
	Nonce    string `json:"nonce,omitempty"`
}

// Start returns a running Provider. The caller must call Close.
func Start(serverClock clock.Clock) *Provider {
	provider := &Provider{
		clock:                serverClock,
		appleKey:             must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader)),
		grantsByCode:         map[string]Claims{},
		grantsByRefreshToken: map[string]Claims{},
	}
	mux := http.NewServeMux()
	mux.Handle("GET /keys", &oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: getSigningKey().Public(), KeyID: signingKeyID, Algorithm: oidc.RS256}},
	})
	mux.HandleFunc("POST "+applePath+"/auth/token", provider.exchangeAppleCode)
	mux.HandleFunc("POST "+applePath+"/auth/revoke", provider.revokeAppleToken)

	provider.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if provider.isUnavailable.Load() {
			http.Error(writer, "simulated outage", http.StatusServiceUnavailable)
			return
		}
		mux.ServeHTTP(writer, request)
	}))
	return provider
}

// Close stops the provider.
func (p *Provider) Close() {
	p.server.Close()
}

// SetUnavailable makes every endpoint answer 503, or work again.
func (p *Provider) SetUnavailable(isUnavailable bool) {
	p.isUnavailable.Store(isUnavailable)
}

// NewProviders returns the production clients, pointed at this provider.
func (p *Provider) NewProviders() auth.Providers {
	keysURL := p.server.URL + "/keys"
	apple := config.Apple{
		ClientIDs:   []string{AppleBundleID, AppleServicesID},
		TeamID:      appleTeamID,
		KeyID:       appleKeyID,
		PrivateKey:  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: must(x509.MarshalPKCS8PrivateKey(p.appleKey))})),
		RedirectURI: appleRedirectURI,
	}
	googleClientIDs := []string{GoogleWebClientID, GoogleIOSClientID}
	return auth.Providers{
		GoogleVerifier: auth.NewOIDCVerifier(auth.Issuer{URL: p.server.URL + googlePath, KeysURL: keysURL}, googleClientIDs, p.clock),
		AppleVerifier:  auth.NewOIDCVerifier(auth.Issuer{URL: p.getAppleURL(), KeysURL: keysURL}, apple.ClientIDs, p.clock),
		AppleClient:    must(auth.NewAppleClient(p.getAppleURL(), apple, p.clock)),
	}
}

// NewGoogleClaims returns the claims of a valid Google token of subject.
func (p *Provider) NewGoogleClaims(subject string) Claims {
	return Claims{Issuer: p.server.URL + googlePath, Subject: subject, Audience: GoogleWebClientID, Expiry: p.getExpiry()}
}

// IssueGoogleToken returns a valid Google identity token of subject.
func (p *Provider) IssueGoogleToken(subject string) string {
	return SignToken(p.NewGoogleClaims(subject))
}

// SignToken returns an identity token with a valid signature, whatever its claims.
func SignToken(claims Claims) string {
	return oidctest.SignIDToken(getSigningKey(), signingKeyID, oidc.RS256, string(must(json.Marshal(claims))))
}

func (p *Provider) getExpiry() int64 {
	return p.clock.Now().Add(TokenLifetime).Unix()
}

// must unwraps the result of a call that fails only on a programming error.
func must[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}
