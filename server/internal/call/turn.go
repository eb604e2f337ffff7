package call

import (
	"crypto/hmac"
	"crypto/sha1" //nolint:gosec // coturn's use-auth-secret scheme is defined on HMAC-SHA1.
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/config"
)

const turnCredentialLifetime = 2 * time.Hour

// createIceServers returns the configured servers, with TURN credentials for one connection.
// The username holds connectionID, so the relay's logs identify no user.
func createIceServers(turn config.TURN, connectionID uuid.UUID, now time.Time) []api.IceServer {
	servers := []api.IceServer{}
	if len(turn.STUNURLs) > 0 {
		servers = append(servers, api.IceServer{Urls: turn.STUNURLs})
	}
	if len(turn.URLs) > 0 {
		username := fmt.Sprintf("%d:%s", now.Add(turnCredentialLifetime).Unix(), connectionID)
		mac := hmac.New(sha1.New, []byte(turn.Secret))
		mac.Write([]byte(username))
		servers = append(servers, api.IceServer{
			Urls:       turn.URLs,
			Username:   username,
			Credential: base64.StdEncoding.EncodeToString(mac.Sum(nil)),
		})
	}
	return servers
}
