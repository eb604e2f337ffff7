package auth

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/clock"
)

const providerTimeout = 8 * time.Second

// Identity is the verified content of an identity token.
type Identity struct {
	Subject string
	// ClientID is the accepted audience that the token was issued to.
	ClientID string
	Nonce    string
}

// IdentityVerifier checks the identity tokens of one provider.
type IdentityVerifier interface {
	// Verify returns invalid_identity_token for a bad token, and
	// identity_provider_unavailable if the provider's keys cannot be fetched.
	Verify(ctx context.Context, rawToken string) (Identity, error)
}

// Issuer locates an OpenID Connect provider.
type Issuer struct {
	URL     string
	KeysURL string
}

// OIDCVerifier checks a token's signature, issuer, audience and expiry.
type OIDCVerifier struct {
	issuerURL string
	keySet    *oidc.RemoteKeySet
	clientIDs []string
	clock     clock.Clock
}

// NewOIDCVerifier returns a verifier that accepts the audiences clientIDs. It
// fetches the issuer's keys on first use, so an outage does not prevent a start.
func NewOIDCVerifier(issuer Issuer, clientIDs []string, serverClock clock.Clock) *OIDCVerifier {
	ctx := oidc.ClientContext(context.Background(), &http.Client{Timeout: providerTimeout})
	return &OIDCVerifier{
		issuerURL: issuer.URL,
		keySet:    oidc.NewRemoteKeySet(ctx, issuer.KeysURL),
		clientIDs: clientIDs,
		clock:     serverClock,
	}
}

// Verify implements IdentityVerifier.
func (v *OIDCVerifier) Verify(ctx context.Context, rawToken string) (Identity, error) {
	keySet := &recordingKeySet{remote: v.keySet}
	// The library accepts one audience only, so the list is checked below.
	token, err := oidc.NewVerifier(v.issuerURL, keySet, &oidc.Config{SkipClientIDCheck: true, Now: v.clock.Now}).Verify(ctx, rawToken)
	if keySet.fetchErr != nil {
		return Identity{}, newProviderUnavailableError(keySet.fetchErr)
	}
	if err != nil {
		return Identity{}, newInvalidTokenError("id_token has an invalid format, signature, issuer or expiry")
	}
	audienceIndex := slices.IndexFunc(token.Audience, func(audience string) bool { return slices.Contains(v.clientIDs, audience) })
	if audienceIndex < 0 {
		return Identity{}, newInvalidTokenError("id_token was issued to another client")
	}
	if token.Subject == "" {
		return Identity{}, newInvalidTokenError("id_token has no subject")
	}
	return Identity{Subject: token.Subject, ClientID: token.Audience[audienceIndex], Nonce: token.Nonce}, nil
}

// recordingKeySet keeps a failure to fetch the keys, which the library's
// verifier flattens to text. It serves one verification.
type recordingKeySet struct {
	remote   *oidc.RemoteKeySet
	fetchErr error
}

func (k *recordingKeySet) VerifySignature(ctx context.Context, rawToken string) ([]byte, error) {
	payload, err := k.remote.VerifySignature(ctx, rawToken)
	// The key set wraps the cause of a failed fetch; a signature mismatch has no cause.
	if errors.Unwrap(err) != nil {
		k.fetchErr = err
	}
	return payload, err
}

func newInvalidTokenError(reason string) error {
	return apperror.New(api.ErrorCodeInvalidIdentityToken, "%s", reason)
}

func newProviderUnavailableError(cause error) error {
	return apperror.Wrap(cause, api.ErrorCodeIdentityProviderUnavailable, "the identity provider is unreachable")
}
