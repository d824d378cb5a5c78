package httpapi_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"airmark/server/internal/httpapi"
)

const previewOrigin = "https://preview.example.com"

func allowPreviewOrigin(options *httpapi.Options) {
	options.CORSOrigins = []string{previewOrigin}
}

// getAllowedOrigin sends the preflight request of DELETE /account.
func (s *testServer) getAllowedOrigin(origin string) string {
	s.t.Helper()
	result := s.send(request{method: http.MethodOptions, path: "/account", headers: map[string]string{
		"Origin":                         origin,
		"Access-Control-Request-Method":  http.MethodDelete,
		"Access-Control-Request-Headers": "authorization,content-type",
	}})
	return result.header.Get("Access-Control-Allow-Origin")
}

func TestPanicBecomesA500WithoutDetails(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(options *httpapi.Options) {
		options.PingDatabase = func(context.Context) error { panic("internal detail") }
	})

	result := server.send(request{method: http.MethodGet, path: "/health"})

	assertEqual(t, result.requireError(http.StatusInternalServerError, "internal_error").Message, "internal error")
}

func TestPulledPageIsCompressed(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	coach.pushChanges(buildJumps(10)...)

	assertEqual(t, coach.postSync(nil).wasCompressed, true)
}

func TestResponseWithTokensIsNotCacheable(t *testing.T) {
	t.Parallel()

	result := startServerWithCoach(t).postLogin(coachEmail, coachPassword)

	assertEqual(t, result.header.Get("Cache-Control"), "no-store")
}

func TestCORSAllowsAListedOrigin(t *testing.T) {
	t.Parallel()

	assertEqual(t, startServer(t, allowPreviewOrigin).getAllowedOrigin(previewOrigin), previewOrigin)
}

func TestCORSRefusesAnUnlistedOrigin(t *testing.T) {
	t.Parallel()

	assertEqual(t, startServer(t, allowPreviewOrigin).getAllowedOrigin("https://other.example.com"), "")
}

func TestCORSRefusesEveryOriginByDefault(t *testing.T) {
	t.Parallel()

	assertEqual(t, startServer(t).getAllowedOrigin(previewOrigin), "")
}

func TestLogsHoldNoCredentialOrAthleteName(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	coach.pushChanges(buildAthlete(), mergeFields(buildAthlete(), object{"massKg": 1}))
	server.post("/auth/refresh?token="+coach.Token, object{"refreshToken": coach.RefreshToken})
	server.store.Close()
	coach.postSync(nil, buildAthlete()).requireStatus(http.StatusInternalServerError)

	logs := server.logs.String()

	assertEqual(t, strings.Count(logs, `"msg":"request"`), 4)
	for _, private := range []string{coachEmail, coachPassword, coach.Token, coach.RefreshToken, "Maya", "Okafor"} {
		if strings.Contains(logs, private) {
			t.Errorf("logs contain %q:\n%s", private, logs)
		}
	}
}
