package auth

import (
	"context"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/go-jose/go-jose/v4/jwt"

	"tammeni.app/server/internal/clock"
	"tammeni.app/server/internal/config"
)

const (
	clientSecretLifetime = 5 * time.Minute
	maxAppleResponseSize = 64 << 10
)

// errInvalidGrant is Apple's refusal of a code or token that is unknown, used or expired.
var errInvalidGrant = errors.New("apple answered invalid_grant")

// AppleClient calls the Sign in with Apple REST API.
type AppleClient struct {
	baseURL    string
	config     config.Apple
	signer     jose.Signer
	clock      clock.Clock
	httpClient *http.Client
}

type appleResponse struct {
	IDToken      string `json:"id_token"`
	RefreshToken string `json:"refresh_token"`
	Error        string `json:"error"`
}

// NewAppleClient returns a client of the API at baseURL. It fails if the private key is malformed.
func NewAppleClient(baseURL string, apple config.Apple, serverClock clock.Clock) (*AppleClient, error) {
	block, _ := pem.Decode([]byte(apple.PrivateKey))
	if block == nil {
		return nil, errors.New("APPLE_PRIVATE_KEY: expected the PEM text of a .p8 file")
	}
	privateKey, err := x509.ParsePKCS8PrivateKey(block.Bytes)
	if err != nil {
		return nil, fmt.Errorf("APPLE_PRIVATE_KEY: %w", err)
	}
	signingKey := jose.SigningKey{Algorithm: jose.ES256, Key: jose.JSONWebKey{Key: privateKey, KeyID: apple.KeyID}}
	signer, err := jose.NewSigner(signingKey, nil)
	if err != nil {
		return nil, fmt.Errorf("APPLE_PRIVATE_KEY: %w", err)
	}
	return &AppleClient{
		baseURL: baseURL, config: apple, signer: signer, clock: serverClock,
		httpClient: &http.Client{Timeout: providerTimeout},
	}, nil
}

// exchangeCode trades an authorization code, valid once and for 5 minutes, for tokens.
func (c *AppleClient) exchangeCode(ctx context.Context, clientID, code string) (appleResponse, error) {
	form := url.Values{"grant_type": {"authorization_code"}, "code": {code}}
	// The first client id is the bundle id. Only the web flow of a Services id has a redirect URI.
	if clientID != c.config.ClientIDs[0] {
		form.Set("redirect_uri", c.config.RedirectURI)
	}
	return c.postForm(ctx, "/auth/token", clientID, form)
}

// revokeToken ends the user's authorization of the app. A token that is already invalid is not an error.
func (c *AppleClient) revokeToken(ctx context.Context, clientID, refreshToken string) error {
	_, err := c.postForm(ctx, "/auth/revoke", clientID, url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}})
	if errors.Is(err, errInvalidGrant) {
		return nil
	}
	return err
}

func (c *AppleClient) postForm(ctx context.Context, path, clientID string, form url.Values) (appleResponse, error) {
	clientSecret, err := c.signClientSecret(clientID)
	if err != nil {
		return appleResponse{}, err
	}
	form.Set("client_id", clientID)
	form.Set("client_secret", clientSecret)

	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return appleResponse{}, fmt.Errorf("build request for %s: %w", path, err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return appleResponse{}, fmt.Errorf("call Apple's %s: %w", path, err)
	}
	defer response.Body.Close()

	var body appleResponse
	// A successful revocation has no body, and a gateway's error page is not JSON.
	_ = json.NewDecoder(io.LimitReader(response.Body, maxAppleResponseSize)).Decode(&body)
	switch {
	case response.StatusCode == http.StatusOK:
		return body, nil
	case body.Error == "invalid_grant":
		return appleResponse{}, errInvalidGrant
	default:
		return appleResponse{}, fmt.Errorf("call Apple's %s: status %d, error %q", path, response.StatusCode, body.Error)
	}
}

func (c *AppleClient) signClientSecret(clientID string) (string, error) {
	now := c.clock.Now()
	clientSecret, err := jwt.Signed(c.signer).Claims(jwt.Claims{
		Issuer:   c.config.TeamID,
		Subject:  clientID,
		Audience: jwt.Audience{c.baseURL},
		IssuedAt: jwt.NewNumericDate(now),
		Expiry:   jwt.NewNumericDate(now.Add(clientSecretLifetime)),
	}).Serialize()
	if err != nil {
		return "", fmt.Errorf("sign Apple client secret: %w", err)
	}
	return clientSecret, nil
}
