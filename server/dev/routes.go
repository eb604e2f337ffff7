package main

import (
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tammeni.app/server/dev/identityfake"
	"tammeni.app/server/dev/pushfake"
	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/clock/clocktest"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/server"
)

// devRoutes serves /dev, which controls the stand-ins.
type devRoutes struct {
	services *server.Services
	clock    *clocktest.Clock
	identity *identityfake.Provider
	push     *pushfake.Gateway
}

type identityTokenRequest struct {
	Subject  string        `json:"subject" binding:"required"`
	Provider auth.Provider `json:"provider" binding:"omitempty,oneof=google apple"`
}

type clockRequest struct {
	Now time.Time `json:"now" binding:"required"`
}

type userRequest struct {
	UserID uuid.UUID `json:"user_id" binding:"required"`
}

type pushGatewayRequest struct {
	IsFailing bool `json:"is_failing"`
}

// wrap returns node with the dev routes and the preview's CORS headers added.
func (r devRoutes) wrap(node http.Handler) http.Handler {
	router := gin.New()
	router.POST("/dev/identity-tokens", handleJSON(r.issueIdentityToken))
	router.PUT("/dev/clock", handleJSON(r.setClock))
	router.POST("/dev/staff", handleJSON(r.grantStaff))
	router.PUT("/dev/push-gateway", handleJSON(r.setPushGatewayState))
	router.GET("/dev/push-gateway/sends/:user_id", r.listPushSends)

	mux := http.NewServeMux()
	mux.Handle("/dev/", router)
	mux.Handle("/", node)
	return allowLoopbackOrigins(mux)
}

// issueIdentityToken answers with the body that POST /auth/<provider> takes.
func (r devRoutes) issueIdentityToken(_ *gin.Context, request identityTokenRequest) (any, error) {
	if request.Provider == auth.ProviderApple {
		return r.identity.IssueAppleCredential(request.Subject, identityfake.AppleBundleID), nil
	}
	return api.GoogleSignInRequest{IDToken: r.identity.IssueGoogleToken(request.Subject)}, nil
}

func (r devRoutes) setClock(c *gin.Context, request clockRequest) (any, error) {
	r.clock.Set(request.Now)
	return clockRequest{Now: r.clock.Now()}, r.services.DB.RunPeriodicJobs(c.Request.Context())
}

func (r devRoutes) grantStaff(c *gin.Context, request userRequest) (any, error) {
	return request, auth.SetStaff(r.services.DB.Autocommit(c.Request.Context()), request.UserID, true)
}

func (r devRoutes) setPushGatewayState(_ *gin.Context, request pushGatewayRequest) (any, error) {
	r.push.SetFailing(request.IsFailing)
	return request, nil
}

func (r devRoutes) listPushSends(c *gin.Context) {
	userID, err := uuid.Parse(c.Param("user_id"))
	if err != nil {
		writeError(c, apperror.Invalid("user_id", api.FieldErrorCodeInvalid))
		return
	}
	c.JSON(http.StatusOK, gin.H{"items": r.push.GetSends(userID)})
}

func handleJSON[Request any](handle func(c *gin.Context, request Request) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request Request
		if err := c.ShouldBindJSON(&request); err != nil {
			writeError(c, apperror.New(api.ErrorCodeInvalidRequest, "%v", err))
			return
		}
		response, err := handle(c, request)
		if err != nil {
			writeError(c, err)
			return
		}
		c.JSON(http.StatusOK, response)
	}
}

// writeError shows the cause too, unlike the production routes.
func writeError(c *gin.Context, err error) {
	appError := database.Classify(err)
	c.JSON(appError.Status(), api.Error{Code: appError.Code, Message: err.Error()})
}

// allowLoopbackOrigins lets the browser preview call the server. Other web
// pages get no CORS header, because the dev routes need no credential.
func allowLoopbackOrigins(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if origin := request.Header.Get("Origin"); isLoopbackOrigin(origin) {
			header := writer.Header()
			header.Set("Access-Control-Allow-Origin", origin)
			header.Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
			header.Set("Access-Control-Allow-Headers", request.Header.Get("Access-Control-Request-Headers"))
			header.Set("Access-Control-Expose-Headers", server.ServerTimeHeader+", "+server.RequestIDHeader)
			header.Set("Access-Control-Max-Age", "600")
			header.Set("Vary", "Origin")
		}
		if request.Method == http.MethodOptions {
			writer.WriteHeader(http.StatusNoContent)
			return
		}
		next.ServeHTTP(writer, request)
	})
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}
