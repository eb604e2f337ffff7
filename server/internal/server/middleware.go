package server

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/contract"
	"tammeni.app/server/internal/upload"
)

// Headers of every response.
const (
	RequestIDHeader  = "X-Request-Id"
	ServerTimeHeader = "X-Server-Time"
)

// ServerTimeLayout is RFC 3339 with milliseconds.
const ServerTimeLayout = "2006-01-02T15:04:05.000Z07:00"

// statusClientClosedRequest is nginx's status for a request whose client left.
// It appears in logs and metrics only.
const statusClientClosedRequest = 499

// observeRequest sets the common headers, and logs and measures the request.
// The log names the operation and never the URL, whose query can hold a search.
func (s *Server) observeRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt, requestID, clientCtx := time.Now(), rand.Text(), c.Request.Context()
		c.Header(RequestIDHeader, requestID)
		c.Header(ServerTimeHeader, s.Services.Clock.Now().Format(ServerTimeLayout))
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")

		c.Next()

		operationID, status, duration := "unknown", c.Writer.Status(), time.Since(startedAt)
		if operation := operations.find(c); operation != nil {
			operationID = operation.Route.Operation.OperationID
		}
		if status >= http.StatusInternalServerError && clientCtx.Err() != nil {
			status = statusClientClosedRequest
		}
		s.metrics.observeRequest(operationID, status, duration)
		s.logRequest(c, status,
			slog.String("request_id", requestID),
			slog.String("operation", operationID),
			slog.Int("status", status),
			slog.Int64("duration_us", duration.Microseconds()))
	}
}

func (s *Server) logRequest(c *gin.Context, status int, attributes ...slog.Attr) {
	ctx, level := c.Request.Context(), slog.LevelInfo
	if status >= http.StatusInternalServerError {
		level = slog.LevelError
	}
	if !s.Services.Logger.Enabled(ctx, level) {
		return
	}
	if principal, err := auth.RequireUser(ctx); err == nil {
		attributes = append(attributes, slog.String("user_id", principal.UserID.String()))
	}
	if lastError := c.Errors.Last(); lastError != nil {
		attributes = append(attributes, slog.String("error", lastError.Error()))
	}
	s.Services.Logger.LogAttrs(ctx, level, "request", attributes...)
}

// recoverPanic replaces Gin's recovery, which logs the request's URL and headers.
func recoverPanic(c *gin.Context) {
	defer func() {
		if value := recover(); value != nil {
			abortWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

// admitRequest applies, in this order, the size limit, authentication, the
// rate limit and validation. No body is read before the caller is known.
func (s *Server) admitRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations.find(c)
		timeout := requestTimeout
		if operation.HasBinaryBody {
			timeout = uploadTimeout
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)

		if err := s.checkRequest(c, operation); err != nil {
			abortWithError(c, err)
			return
		}
		c.Next()
	}
}

func (s *Server) checkRequest(c *gin.Context, operation *contract.Operation) error {
	if err := limitBodySize(c, operation); err != nil {
		return err
	}
	if err := s.admitCaller(c, operation); err != nil {
		return err
	}
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	return operation.ValidateRequest(c.Request, pathParams)
}

func limitBodySize(c *gin.Context, operation *contract.Operation) error {
	if !operation.HasBinaryBody {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, MaxJSONBodySize)
		return nil
	}
	// The upload service enforces the same limit on a body of unknown length.
	if c.Request.ContentLength > upload.MaxImageSize {
		return apperror.New(api.ErrorCodeImageTooLarge, "Content-Length exceeds %d bytes", upload.MaxImageSize)
	}
	return nil
}

// admitCaller authenticates the caller of a non-public operation and applies the caller's rate limit.
func (s *Server) admitCaller(c *gin.Context, operation *contract.Operation) error {
	ctx := c.Request.Context()
	if operation.IsPublic {
		return s.limiters.anonymousRequests.Take(ctx, c.ClientIP())
	}
	token, hasBearerScheme := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
	if !hasBearerScheme {
		token = ""
	}
	principal, err := auth.Authenticate(s.Services.DB.Autocommit(ctx), token)
	if err != nil {
		return err
	}
	c.Request = c.Request.WithContext(auth.WithPrincipal(ctx, principal))

	limiter := s.limiters.requests
	if operation.HasBinaryBody {
		limiter = s.limiters.uploads
	}
	return limiter.Take(ctx, principal.UserID.String())
}
