package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"airmark/server/internal/config"
	"airmark/server/internal/httpapi"
)

func setLowRateLimits(options *httpapi.Options) {
	options.RateLimit = config.RateLimit{Window: time.Hour, PerEmailAndAddress: 2, PerEmail: 4, PerAddress: 6}
}

func trustLoopbackProxy(options *httpapi.Options) {
	options.TrustedProxies = []string{"127.0.0.0/8", "::1/128"}
}

// postWrongLoginFrom gets 401 unless a rate limit applies.
func (s *testServer) postWrongLoginFrom(forwardedFor string) response {
	s.t.Helper()
	return s.send(request{
		method:  http.MethodPost,
		path:    "/auth/login",
		body:    object{"email": coachEmail, "password": "wrong password"},
		headers: map[string]string{"X-Forwarded-For": forwardedFor},
	})
}

func TestEachRouteThatChecksAnEmailOrPasswordHasTheTightLimit(t *testing.T) {
	t.Parallel()
	methodsByPath := map[string]string{
		"/auth/signup":                 http.MethodPost,
		"/auth/login":                  http.MethodPost,
		"/auth/password-reset":         http.MethodPost,
		"/auth/password-reset/confirm": http.MethodPost,
		"/account/password":            http.MethodPost,
		"/account":                     http.MethodDelete,
	}
	body := object{
		"email": otherEmail, "code": "123456",
		"password": "wrong password", "currentPassword": "wrong password", "newPassword": newPassword,
	}
	for path, method := range methodsByPath {
		t.Run(path, func(t *testing.T) {
			t.Parallel()
			coach := startServer(t, setLowRateLimits).signUp(coachEmail)
			coach.send(method, path, body)
			coach.send(method, path, body)

			coach.send(method, path, body).requireError(http.StatusTooManyRequests, "rate_limited")
		})
	}
}

func TestRateLimitSetsRetryAfter(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits)
	server.postLogin(coachEmail, coachPassword)
	server.postLogin(coachEmail, coachPassword)

	result := server.postLogin(coachEmail, coachPassword)

	assertEqual(t, result.header.Get("Retry-After"), "3600")
}

func TestRateLimitCountsEverySpellingOfAnEmail(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits)
	server.postLogin("coach@example.com", coachPassword)
	server.postLogin("Coach@example.com", coachPassword)

	server.postLogin(" COACH@example.com", coachPassword).requireStatus(http.StatusTooManyRequests)
}

func TestOneAddressCannotLockAnEmailOut(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits, trustLoopbackProxy)
	for range 6 {
		server.postWrongLoginFrom("192.0.2.1")
	}

	server.postWrongLoginFrom("192.0.2.2").requireStatus(http.StatusUnauthorized)
}

func TestFailedLoginsDoNotBlockAPasswordReset(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits)
	for range 3 {
		server.postLogin(coachEmail, "wrong password")
	}

	server.postResetRequest(coachEmail).requireStatus(http.StatusAccepted)
}

func TestEmailIsLimitedAcrossAddresses(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits, trustLoopbackProxy)
	for index := range 4 {
		server.postWrongLoginFrom(fmt.Sprintf("192.0.2.%d", index)).requireStatus(http.StatusUnauthorized)
	}

	server.postWrongLoginFrom("192.0.2.99").requireStatus(http.StatusTooManyRequests)
}

func TestAddressIsLimitedAcrossEmails(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits)
	for index := range 6 {
		server.postLogin(fmt.Sprintf("coach%d@example.com", index), coachPassword).requireStatus(http.StatusUnauthorized)
	}

	server.postLogin(otherEmail, coachPassword).requireStatus(http.StatusTooManyRequests)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits)
	server.postWrongLoginFrom("192.0.2.1")
	server.postWrongLoginFrom("192.0.2.2")

	server.postWrongLoginFrom("192.0.2.3").requireStatus(http.StatusTooManyRequests)
}

func TestForwardedAddressIsIgnoredFromAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits, func(options *httpapi.Options) {
		options.TrustedProxies = []string{"198.51.100.0/24"}
	})
	server.postWrongLoginFrom("192.0.2.1")
	server.postWrongLoginFrom("192.0.2.2")

	server.postWrongLoginFrom("192.0.2.3").requireStatus(http.StatusTooManyRequests)
}

func TestAddressesOfOneIPv6SubnetShareALimit(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits, trustLoopbackProxy)
	server.postWrongLoginFrom("2001:db8::1")
	server.postWrongLoginFrom("2001:db8::2")

	server.postWrongLoginFrom("2001:db8::3").requireStatus(http.StatusTooManyRequests)
}

func TestSyncIsNotRateLimited(t *testing.T) {
	t.Parallel()
	server := startServer(t, setLowRateLimits)
	coach := server.signUp(coachEmail)

	for range 10 {
		server.postEmptySync(coach.Token).requireStatus(http.StatusOK)
	}
}
