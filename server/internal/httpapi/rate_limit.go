package httpapi

import (
	"net/http"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"airmark/server/internal/auth"
	"airmark/server/internal/config"
)

// rateLimiters are tight only per email and address together. A tight limit per email would let
// anyone lock its owner out, and all the phones in a gym share one address.
type rateLimiters struct {
	byEmailAndAddress *httprate.RateLimiter
	byEmail           *httprate.RateLimiter
	byAddress         *httprate.RateLimiter
}

func newRateLimiters(limits config.RateLimit) rateLimiters {
	// The default X-RateLimit headers would show other clients' attempts on an email.
	headers := httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"})
	return rateLimiters{
		byEmailAndAddress: httprate.NewRateLimiter(limits.PerEmailAndAddress, limits.Window, headers),
		byEmail:           httprate.NewRateLimiter(limits.PerEmail, limits.Window, headers),
		byAddress:         httprate.NewRateLimiter(limits.PerAddress, limits.Window, headers),
	}
}

func (s *server) limitByAddress(next http.Handler) http.Handler {
	return s.handle(func(w http.ResponseWriter, r *http.Request) error {
		if s.limiters.byAddress.OnLimit(w, r, getAddressKey(r)) {
			return errRateLimited
		}
		next.ServeHTTP(w, r)
		return nil
	})
}

// limitByEmail counts each route apart, so that failed logins do not block a password reset. The
// tight limit comes first, so that one address cannot use up the limit per email.
func (s *server) limitByEmail(w http.ResponseWriter, r *http.Request, email string) error {
	emailKey := getRoutePattern(r) + " " + auth.NormalizeEmail(email)
	if s.limiters.byEmailAndAddress.OnLimit(w, r, getAddressKey(r)+" "+emailKey) ||
		s.limiters.byEmail.OnLimit(w, r, emailKey) {
		return errRateLimited
	}
	return nil
}

// getAddressKey reduces an IPv6 address to its /64, all of which one client controls.
func getAddressKey(r *http.Request) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
}
