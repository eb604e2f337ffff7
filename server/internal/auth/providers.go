package auth

import (
	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/config"
)

// Provider names the company that vouches for a user's identity.
type Provider string

// The supported providers.
const (
	ProviderGoogle Provider = "google"
	ProviderApple  Provider = "apple"
)

// Providers holds the clients of the identity providers.
type Providers struct {
	GoogleVerifier IdentityVerifier
	AppleVerifier  IdentityVerifier
	AppleClient    *AppleClient
}

// NewProviders returns clients for Google's and Apple's own servers.
func NewProviders(google config.Google, apple config.Apple, serverClock clock.Clock) (Providers, error) {
	googleIssuer := Issuer{URL: "https://accounts.google.com", KeysURL: "https://www.googleapis.com/oauth2/v3/certs"}
	appleIssuer := Issuer{URL: "https://appleid.apple.com", KeysURL: "https://appleid.apple.com/auth/keys"}

	appleClient, err := NewAppleClient(appleIssuer.URL, apple, serverClock)
	if err != nil {
		return Providers{}, err
	}
	return Providers{
		GoogleVerifier: NewOIDCVerifier(googleIssuer, google.ClientIDs, serverClock),
		AppleVerifier:  NewOIDCVerifier(appleIssuer, apple.ClientIDs, serverClock),
		AppleClient:    appleClient,
	}, nil
}
