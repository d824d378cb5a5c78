package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"airmark/server/internal/api"
)

const day = 24 * time.Hour

func (s *testServer) refreshTokens(refreshToken string) api.TokenPair {
	s.t.Helper()
	return decodeResponse[api.TokenPair](s.postRefresh(refreshToken), http.StatusOK)
}

func TestLoginIgnoresTheEmailsCaseAndPadding(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp("coach@example.com")

	result := server.postLogin(" Coach@Example.com ", coachPassword)

	assertEqual(t, decodeResponse[api.AuthResponse](result, http.StatusOK).User, coach.User)
}

func TestLoginRefusesAWrongPassword(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp(coachEmail)

	server.postLogin(coachEmail, "wrong password").requireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestLoginAnswersAnUnknownEmailLikeAWrongPassword(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp(coachEmail)

	wrongPassword := server.postLogin(coachEmail, "wrong password")
	unknownEmail := server.postLogin(otherEmail, "wrong password")

	unknownEmail.requireStatus(wrongPassword.status)
	assertEqual(t, string(unknownEmail.body), string(wrongPassword.body))
}

func TestLoginRefusesAPasswordThatMatchesOnlyInItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	password := strings.Repeat("a", 72)
	server.post("/auth/signup", object{"email": coachEmail, "password": password}).requireStatus(http.StatusCreated)

	server.postLogin(coachEmail, password+"b").requireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	server.clock.advanceBy(15*time.Minute - time.Second)
	server.postEmptySync(coach.Token).requireStatus(http.StatusOK)
	server.clock.advanceBy(time.Second)
	server.postEmptySync(coach.Token).requireError(http.StatusUnauthorized, "unauthorized")
}

func TestAccessTokenNeedsTheServersSignature(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		method jwt.SigningMethod
		key    any
	}{
		"no signature":      {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType},
		"another key":       {jwt.SigningMethodHS256, []byte(strings.Repeat("x", 32))},
		"another algorithm": {jwt.SigningMethodHS512, []byte(testSecret)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startServer(t)
			claims := jwt.MapClaims{}
			_, _, err := jwt.NewParser().ParseUnverified(server.signUp(coachEmail).Token, claims)
			requireNoError(t, err)

			token, err := jwt.NewWithClaims(testCase.method, claims).SignedString(testCase.key)
			requireNoError(t, err)

			server.postEmptySync(token).requireError(http.StatusUnauthorized, "unauthorized")
		})
	}
}

func TestAccessTokenNeedsTheBearerScheme(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	headers := map[string]string{"Authorization": "Basic " + server.signUp(coachEmail).Token}

	result := server.send(request{method: http.MethodPost, path: "/sync", headers: headers})

	result.requireError(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshTokenIsRefusedAsAnAccessToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	server.postEmptySync(coach.RefreshToken).requireError(http.StatusUnauthorized, "unauthorized")
}

func TestAccessTokenIsRefusedAsARefreshToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	server.postRefresh(coach.Token).requireError(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	server.clock.advanceBy(time.Hour)

	tokens := server.refreshTokens(coach.RefreshToken)

	server.postEmptySync(tokens.Token).requireStatus(http.StatusOK)
}

func TestRefreshCanBeRepeatedAfterALostResponse(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	server.refreshTokens(coach.RefreshToken)

	repeated := server.refreshTokens(coach.RefreshToken)

	server.postRefresh(repeated.RefreshToken).requireStatus(http.StatusOK)
}

func TestRefreshTokenIsRefusedOnceItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	successor := server.refreshTokens(coach.RefreshToken)

	server.refreshTokens(successor.RefreshToken)

	server.postRefresh(coach.RefreshToken).requireError(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshTokenIssuedAfterTheRestoredBackupStaysValid(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	restoreBackup := server.createBackup()
	tokens := server.refreshTokens(server.refreshTokens(coach.RefreshToken).RefreshToken)

	restoreBackup()

	server.postRefresh(tokens.RefreshToken).requireStatus(http.StatusOK)
}

func TestRefreshTokenExpiresAfter180Days(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	server.clock.advanceBy(180 * day)

	server.postRefresh(coach.RefreshToken).requireError(http.StatusUnauthorized, "unauthorized")
}

func TestLoginDeletesOnlyExpiredAuthSessions(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp(coachEmail)
	activePhone := server.logInAsCoach()
	server.clock.advanceBy(179 * day)
	server.refreshTokens(activePhone.RefreshToken)
	server.clock.advanceBy(2 * day)

	server.logInAsCoach()

	assertEqual(t, server.countRowsByTable()["auth_sessions"], 2)
}

func TestLogoutInvalidatesBothTokens(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	server.post("/auth/logout", object{"refreshToken": coach.RefreshToken}).requireStatus(http.StatusNoContent)

	server.postEmptySync(coach.Token).requireError(http.StatusUnauthorized, "unauthorized")
	server.postRefresh(coach.RefreshToken).requireError(http.StatusUnauthorized, "unauthorized")
}

func TestLogoutKeepsOtherAuthSessions(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	firstPhone := server.signUp(coachEmail)
	secondPhone := server.logInAsCoach()

	server.post("/auth/logout", object{"refreshToken": firstPhone.RefreshToken}).requireStatus(http.StatusNoContent)

	server.postEmptySync(secondPhone.Token).requireStatus(http.StatusOK)
}

func TestLogoutAcceptsAnInvalidToken(t *testing.T) {
	t.Parallel()

	startServer(t).post("/auth/logout", object{"refreshToken": "invalid"}).requireStatus(http.StatusNoContent)
}

func TestDatabaseFailureDuringRefreshIsNotA401(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	server.store.Close()

	server.postRefresh(coach.RefreshToken).requireError(http.StatusInternalServerError, "internal_error")
}
