package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"airmark/server/internal/api"
)

func (s *testServer) postSignUpWithID(email, previousAccountID string) response {
	s.t.Helper()
	return s.post("/auth/signup", object{"email": email, "password": coachPassword, "previousAccountId": previousAccountID})
}

func (r response) getCreatedAccountID() string {
	r.t.Helper()
	return decodeResponse[api.AuthResponse](r, http.StatusCreated).User.ID
}

func TestSignUpReturnsAWorkingAccessToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	coach := server.signUp(coachEmail)

	server.postEmptySync(coach.Token).requireStatus(http.StatusOK)
}

func TestSignUpNormalizesTheEmail(t *testing.T) {
	t.Parallel()

	coach := startServer(t).signUp("  Coach@Example.COM\n")

	assertEqual(t, coach.User.Email, "coach@example.com")
}

func TestSignUpRefusesATakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp("coach@example.com")

	result := server.post("/auth/signup", object{"email": "COACH@example.com", "password": newPassword})

	result.requireError(http.StatusConflict, "email_taken")
}

func TestSignUpNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ email, password, expectedField string }{
		"email without a domain":    {"coach@", coachPassword, "email"},
		"email with NUL":            {"\"co\x00ach\"@example.com", coachPassword, "email"},
		"email with a mail header":  {"coach@example.com\r\nBcc: other@example.com", coachPassword, "email"},
		"email over 254 characters": {strings.Repeat("a", 243) + "@example.com", coachPassword, "email"},
		"password of 7 characters":  {coachEmail, strings.Repeat("é", 7), "password"},
		"password of 73 bytes":      {coachEmail, strings.Repeat("é", 36) + "a", "password"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			result := startServer(t).post("/auth/signup", object{"email": testCase.email, "password": testCase.password})

			assertEqual(t, result.requireError(http.StatusBadRequest, "invalid_request").Field, &testCase.expectedField)
		})
	}
}

func TestSignUpAcceptsAPasswordOf8Characters(t *testing.T) {
	t.Parallel()

	result := startServer(t).post("/auth/signup", object{"email": coachEmail, "password": "12345678"})

	result.requireStatus(http.StatusCreated)
}

func TestSignUpReusesAnUnusedPreviousID(t *testing.T) {
	t.Parallel()

	accountID := startServer(t).postSignUpWithID(coachEmail, lowUUID).getCreatedAccountID()

	assertEqual(t, accountID, lowUUID)
}

func TestSignUpIgnoresThePreviousIDOfAnExistingAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)

	accountID := server.postSignUpWithID(otherEmail, coach.User.ID).getCreatedAccountID()

	if accountID == coach.User.ID {
		t.Errorf("account id = %s, expected a new one", accountID)
	}
}

func TestSignUpIgnoresThePreviousIDOfADeletedAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	coach.deleteAccount(coachPassword).requireStatus(http.StatusNoContent)

	accountID := server.postSignUpWithID(coachEmail, coach.User.ID).getCreatedAccountID()

	if accountID == coach.User.ID {
		t.Errorf("account id = %s, expected a new one", accountID)
	}
}

func TestSignUpRefusesAMalformedPreviousID(t *testing.T) {
	t.Parallel()

	body := startServer(t).postSignUpWithID(coachEmail, "42").requireError(http.StatusBadRequest, "invalid_request")

	assertEqual(t, body.Message, "previousAccountId must be a lowercase UUID")
}
