package server

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/contract"
	"tammeni.app/server/internal/database"
)

const socketPath = "/socket.io/"

func init() {
	gin.SetMode(gin.ReleaseMode)
}

type routeKey struct {
	method string
	path   string
}

// operationIndex finds the OpenAPI operation of a matched Gin route.
type operationIndex map[routeKey]*contract.Operation

func newOperationIndex() operationIndex {
	index := operationIndex{}
	for _, operation := range contract.ListOperations() {
		index[routeKey{method: operation.Route.Method, path: operation.GetRouterPath()}] = &operation
	}
	return index
}

// find returns nil if the request matched no operation.
func (i operationIndex) find(c *gin.Context) *contract.Operation {
	return i[routeKey{method: c.Request.Method, path: c.FullPath()}]
}

func (s *Server) newRouter(handlers api.StrictServerInterface) (http.Handler, error) {
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(s.Services.Config.HTTP.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}

	// A socket is long-lived and authenticates itself, so it takes none of the request middleware.
	router.GET(socketPath, s.serveSocket)

	operations := newOperationIndex()
	router.Use(s.observeRequest(operations), recoverPanic)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.NotFound("route")) })

	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{detachContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { abortWithMalformedRequest(c) },
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	api.RegisterHandlersWithOptions(router.Group("", s.admitRequest(operations)), strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { abortWithMalformedRequest(c) },
	})
	return router, nil
}

func (s *Server) serveSocket(c *gin.Context) {
	if err := s.limiters.anonymousRequests.Take(c.Request.Context(), c.ClientIP()); err != nil {
		abortWithError(c, err)
		return
	}
	s.Services.Hub.ServeHTTP(c.Writer, c.Request)
}

// detachContext gives a handler a copy of the Gin context. Gin reuses the
// original for another request while database/sql may still be reading it.
func detachContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// abortWithError is the one place where an error becomes a response.
func abortWithError(c *gin.Context, err error) {
	appError := database.Classify(err)
	_ = c.Error(appError)
	c.Abort()
	if !c.Writer.Written() {
		c.JSON(appError.Status(), appError.ToAPI())
	}
}

// abortWithMalformedRequest omits the binder's error, which quotes the request.
func abortWithMalformedRequest(c *gin.Context) {
	abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "a parameter or body field cannot be converted to its type"))
}
