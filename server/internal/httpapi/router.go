// Package httpapi serves the routes of openapi.yaml.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"airmark/server/internal/auth"
	"airmark/server/internal/config"
	"airmark/server/internal/recordsync"
)

const maxAuthBodyBytes = 8 << 10

// Options holds the dependencies and settings of the router.
type Options struct {
	Auth           *auth.Service
	Sync           *recordsync.Service
	PingDatabase   func(context.Context) error
	Logger         *slog.Logger
	RateLimit      config.RateLimit
	CORSOrigins    []string
	TrustedProxies []string
	RequestTimeout time.Duration
}

type server struct {
	auth         *auth.Service
	sync         *recordsync.Service
	pingDatabase func(context.Context) error
	logger       *slog.Logger
	limiters     rateLimiters
}

// NewRouter returns the handler of the whole API.
func NewRouter(options Options) chi.Router {
	s := &server{
		auth:         options.Auth,
		sync:         options.Sync,
		pingDatabase: options.PingDatabase,
		logger:       options.Logger,
		limiters:     newRateLimiters(options.RateLimit),
	}

	router := chi.NewRouter()
	router.Use(
		resolveClientAddress(options.TrustedProxies),
		s.logRequests,
		s.recoverPanics,
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		compressResponses,
		limitDuration(options.RequestTimeout),
	)
	// The cors package reads an empty list as every origin.
	if len(options.CORSOrigins) > 0 {
		router.Use(allowOrigins(options.CORSOrigins))
	}
	s.addRoutes(router)
	return router
}

func (s *server) addRoutes(router chi.Router) {
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { s.writeError(w, r, errRouteNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) { s.writeError(w, r, errMethodNotAllowed) })

	router.Get("/health", s.handle(s.getHealth))

	router.Group(func(router chi.Router) {
		router.Use(s.limitByAddress, middleware.RequestSize(maxAuthBodyBytes))
		router.Post("/auth/signup", s.handle(s.signUp))
		router.Post("/auth/login", s.handle(s.logIn))
		router.Post("/auth/refresh", s.handle(s.refreshTokens))
		router.Post("/auth/logout", s.handle(s.logOut))
		router.Post("/auth/password-reset", s.handle(s.requestPasswordReset))
		router.Post("/auth/password-reset/confirm", s.handle(s.confirmPasswordReset))
		router.Post("/account/status", s.handle(s.getAccountStatus))
		router.Post("/account/password", s.handleAuthenticated(s.changePassword))
		router.Delete("/account", s.handleAuthenticated(s.deleteAccount))
	})

	router.With(middleware.RequestSize(recordsync.MaxBatchBytes)).Post("/sync", s.handleAuthenticated(s.syncRecords))
}
