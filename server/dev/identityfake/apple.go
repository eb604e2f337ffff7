package identityfake

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"slices"

	"github.com/go-jose/go-jose/v4"
	"github.com/go-jose/go-jose/v4/jwt"

	"tammeni.app/server/internal/api"
)

const (
	appleTeamID      = "SAMPLETEAM"
	appleKeyID       = "SAMPLEKEY0"
	appleRedirectURI = "https://tammeni.example/apple"
)

// IssueAppleCredential returns what Apple's sign-in sheet gives the app for subject.
func (p *Provider) IssueAppleCredential(subject, clientID string) api.AppleSignInRequest {
	nonce, code := rand.Text(), rand.Text()
	nonceHash := sha256.Sum256([]byte(nonce))
	claims := Claims{
		Issuer: p.getAppleURL(), Subject: subject, Audience: clientID, Expiry: p.getExpiry(), Nonce: hex.EncodeToString(nonceHash[:]),
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.grantsByCode[code] = claims
	return api.AppleSignInRequest{IDToken: SignToken(claims), Nonce: nonce, AuthorizationCode: code}
}

// ListRevokedAppleSubjects returns the subjects whose refresh token was revoked, in order.
func (p *Provider) ListRevokedAppleSubjects() []string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.revokedAppleSubjects)
}

func (p *Provider) getAppleURL() string {
	return p.server.URL + applePath
}

func (p *Provider) exchangeAppleCode(writer http.ResponseWriter, request *http.Request) {
	if !p.hasValidClientSecret(request) {
		writeAppleError(writer, "invalid_client")
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	code, clientID := request.PostFormValue("code"), request.PostFormValue("client_id")
	grant, exists := p.grantsByCode[code]
	hasRedirectURI := request.PostFormValue("redirect_uri") == appleRedirectURI
	if !exists || grant.Audience != clientID || hasRedirectURI != (clientID == AppleServicesID) ||
		request.PostFormValue("grant_type") != "authorization_code" {
		writeAppleError(writer, "invalid_grant")
		return
	}
	refreshToken := rand.Text()
	delete(p.grantsByCode, code)
	p.grantsByRefreshToken[refreshToken] = grant
	writeJSON(writer, http.StatusOK, map[string]string{"id_token": SignToken(grant), "refresh_token": refreshToken})
}

// revokeAppleToken answers 200 for an unknown token too, as Apple documents.
func (p *Provider) revokeAppleToken(writer http.ResponseWriter, request *http.Request) {
	if !p.hasValidClientSecret(request) {
		writeAppleError(writer, "invalid_client")
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	refreshToken := request.PostFormValue("token")
	if grant, exists := p.grantsByRefreshToken[refreshToken]; exists && grant.Audience == request.PostFormValue("client_id") {
		delete(p.grantsByRefreshToken, refreshToken)
		p.revokedAppleSubjects = append(p.revokedAppleSubjects, grant.Subject)
	}
}

func (p *Provider) hasValidClientSecret(request *http.Request) bool {
	secret, err := jwt.ParseSigned(request.PostFormValue("client_secret"), []jose.SignatureAlgorithm{jose.ES256})
	if err != nil || secret.Headers[0].KeyID != appleKeyID {
		return false
	}
	var claims jwt.Claims
	if err := secret.Claims(p.appleKey.Public(), &claims); err != nil {
		return false
	}
	return claims.Validate(jwt.Expected{
		Issuer: appleTeamID, Subject: request.PostFormValue("client_id"), AnyAudience: jwt.Audience{p.getAppleURL()}, Time: p.clock.Now(),
	}) == nil
}

func writeAppleError(writer http.ResponseWriter, code string) {
	writeJSON(writer, http.StatusBadRequest, map[string]string{"error": code})
}

func writeJSON(writer http.ResponseWriter, status int, body map[string]string) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_, _ = writer.Write(must(json.Marshal(body)))
}
